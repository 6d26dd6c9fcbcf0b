title: Operating Systems
field: computing
order: 54
areas:
  - id: processes
    title: Kernel, Processes and Threads
    figures: true
  - id: scheduling
    title: CPU Scheduling
    figures: true
  - id: synchronization
    title: Synchronization
  - id: deadlocks
    title: Deadlocks
    figures: true
  - id: memory-management
    title: Memory Management
    figures: true
  - id: virtual-memory
    title: Virtual Memory
  - id: files-storage
    title: File Systems and Storage
    figures: true
  - id: io-isolation
    title: I/O, Protection, Virtualization
