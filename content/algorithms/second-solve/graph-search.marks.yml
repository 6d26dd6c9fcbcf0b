agreed:
  - bfs-visit-order.1
  - edge-that-keeps-two-colors.1
  - possible-queue.1
  - count-shortest-routes.3
  - largest-morning-session.1
  - dfs-finish-order.1
  - classify-four-edges.1
  - descendants-from-times.1
  - false-cycle-alarm.1
  - edge-that-cannot-exist.1
  - earliest-ready-task.1
  - count-components.2
  - count-valid-orders.2
  - kosaraju-without-reversal.1
  - edges-to-connect-strongly.2
disagreed: []
flagged: []
