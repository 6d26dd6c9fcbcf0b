skills:
  - Find the head travel under a disk scheduling policy
  - Find the capacity and fault tolerance of a RAID array
  - Work out what an inode's block pointers can reach
  - Count the disk reads needed to follow a path
  - Predict what happens to hard and symbolic links
  - Order a journal's writes and predict recovery from a crash
lessons:
  - id: disks-and-arrays
    title: Disks and Disk Arrays
    cards:
      - title: Ordering disk requests
        text: |
          Moving a hard disk's head between cylinders is slow, so the order of requests matters. **Shortest seek time first** (SSTF) always serves the nearest request, which can starve distant ones.

          **SCAN** sweeps to the edge of the disk and then reverses, serving requests as it passes. **LOOK** turns at the last request instead. **C-SCAN** serves in one direction only, and returns to the opposite edge to start again.

          From cylinder 40, moving up, LOOK serves 70 and then 10. The head travels $30 + 60 = 90$ cylinders.
        figures:
          - alt: The head moves up from cylinder 40 to 70, and then down to 10.
            diagram: |
              numberline 0..80 step=10
              arrow 40,7 70,7 "30" blue tail left
              arrow 70,15 10,15 "60" orange mid above
      - title: RAID levels
        text: |
          **RAID 0** stripes data across disks with no redundancy. **RAID 10** stripes across mirrored pairs, so it keeps half the space, and loses data only if both disks of a pair fail.

          **RAID 5** spends one disk's worth of space on **parity** and survives any one failure. **RAID 6** spends two and survives any two.

          RAID 5 parity is the bitwise exclusive or (XOR) of a stripe's data blocks. For `1100` and `1010` it is `0110`. Any one lost block is the XOR of all the others.
    problems:
      - id: raid-capacities
        title: Usable space at four RAID levels
        skill: 2
        variants:
          - {n: 6, s: 4}
          - {n: 8, s: 3}
          - {n: 10, s: 2}
        prompt: |
          An array is built from @{n} disks of @{s} TB each, with no spares. Match each level to its usable capacity.
        match:
          - left: RAID 0
            right: '@{n * s} TB'
            why: Striping alone stores nothing twice.
          - left: RAID 5
            right: '@{(n - 1) * s} TB'
            why: One block in each stripe is parity.
          - left: RAID 6
            right: '@{(n - 2) * s} TB'
            why: Two blocks in each stripe are redundant.
          - left: RAID 10
            right: '@{n * s / 2} TB'
            why: Every block is stored on both disks of a pair.
        run:
          python: |
            for stripe in ("D" * @{n}, "P".ljust(@{n}, "D"), "PQ".ljust(@{n}, "D"), ("DM" * @{n})[:@{n}]):
                print(stripe.count("D") * @{s}, "TB")
        steps:
          - title: Start from the raw space
            text: |
              The disks hold $@{n} \times @{s} = @{n * s}$ TB, and RAID 0 uses all of it for data.
          - title: Take off the parity
            text: |
              Parity is spread over all the disks, but adds up to one disk in RAID 5 and two in RAID 6. That leaves @{(n - 1) * s} and @{(n - 2) * s} TB.
          - title: Allow for mirroring
            text: |
              RAID 10 has @{n / 2} pairs, each holding @{s} TB of data, or @{n * s / 2} TB in all.
        takeaway: Parity costs a fixed number of disks, while mirroring costs half of them.
      - id: sstf-order
        title: Always the nearest request
        skill: 1
        prompt: |
          A disk's head is at cylinder 50, with the five requests shown waiting. No more arrive. Put them in the order in which shortest seek time first serves them.
        figures:
          - alt: The head is at cylinder 50. Requests wait at 12, 36, 44, 59 and 90.
            diagram: |
              height 90
              line 0,0 100,0 gray
              point 12,0 "12" below
              point 36,0 "36" below
              point 44,0 "44" below
              point 59,0 "59" below
              point 90,0 "90" below
              arrow 50,12 50,1 "head at 50" orange tail above
        order:
          - text: Cylinder 44
            why: It is 6 from the head, and 59 is 9 away.
          - text: Cylinder 36
            why: From 44 it is 8 away, while 59 is now 15 away.
          - text: Cylinder 59
            why: From 36 it is 23 away, just nearer than 12.
          - text: Cylinder 90
            why: From 59 it is 31 away, against 47 for cylinder 12.
          - text: Cylinder 12
            why: It was never the nearest until nothing else was left.
        run:
          python: |
            todo, h = [12, 36, 44, 59, 90], 50
            while todo:
                h = min(todo, key=lambda c: abs(c - h))
                todo.remove(h)
                print("Cylinder", h)
        steps:
          - title: Compare the nearest request on each side
            text: |
              From 50, cylinder 44 is closer than 59. From 44, cylinder 36 is closer than 59.
          - title: Measure again from each new position
            text: |
              From 36, going down costs $36 - 12 = 24$ and going up costs $59 - 36 = 23$. The head reverses.
          - title: Finish the remaining two
            text: |
              From 59, cylinder 90 is the nearer, so the head must finally cross the disk for 12.
        takeaway: Shortest seek first has no sense of direction, so it can leave a request far behind.
      - id: look-travel
        title: Head travel with an elevator policy
        skill: 1
        variants:
          - {h: 60, r: [95, 20, 150, 45, 110]}
          - {h: 100, r: [25, 160, 85, 125, 55]}
          - {h: 75, r: [140, 60, 15, 90, 180]}
        let:
          hi: max(r)
          lo: min(r)
        prompt: |
          A disk has cylinders 0 to 199. Its head is at @{h}, moving toward higher numbers, and these requests are waiting.

          @{r}

          It uses LOOK, which reverses at the last request in each direction. How many cylinders does the head travel to serve them all?
        number:
          answer: 2 * hi - h - lo
          slips:
            - value: 398 - h - lo
              why: That runs on to cylinder 199 before turning, as SCAN does.
            - value: h + hi - 2 * lo
              why: That sweeps downward first, but the head is moving up.
            - value: hi - lo
              why: That is only the downward sweep. The head must first get to @{hi}.
        run:
          python: |
            todo, h, d, n = set(@{r}), @{h}, 1, 0
            while todo:
                if h > max(todo): d = -1
                h, n = h + d, n + 1
                todo.discard(h)
            print(n)
        steps:
          - title: Find where the head turns
            text: |
              Requests on the way add no travel, so only the highest matters.
              $$@{hi} - @{h} = @{hi - h}$$
          - title: Find where it stops
            text: |
              It then comes back past its starting point to the lowest request.
              $$@{hi} - @{lo} = @{hi - lo}$$
          - title: Add the two sweeps
            text: |
              The stretch above @{h} is crossed twice.
              $$@{hi - h} + @{hi - lo} = @{2 * hi - h - lo}$$
        takeaway: For a sweeping policy, the travel depends only on the start, the turning points and the end.
      - id: rebuild-from-parity
        title: Rebuilding a lost block
        skill: 2
        variants:
          - {a: 11, b: 6, p: 9}
          - {a: 12, b: 5, p: 3}
          - {a: 7, b: 13, p: 12}
        let:
          ab: bitXor(a, b)
          x: bitXor(ab, p)
        prompt: |
          The figure shows four bits from each block of one RAID 5 stripe. The parity is the XOR of the three data blocks. What did the failed disk hold?
        figures:
          - alt: Two data blocks hold @{bin(a, 4)} and @{bin(b, 4)}. The third is lost. The parity block holds @{bin(p, 4)}.
            diagram: |
              height 80
              rect 0,0 2,1.2 "@{bin(a, 4)}" blue fill
              rect 2.5,0 4.5,1.2 "@{bin(b, 4)}" blue fill
              rect 5,0 7,1.2 "?" red dashed
              rect 7.5,0 9.5,1.2 "@{bin(p, 4)}" orange fill
              text 1,1.6 "Data"
              text 3.5,1.6 "Data"
              text 6,1.6 "Failed"
              text 8.5,1.6 "Parity"
        choice:
          show: '`@{bin(it, 4)}`'
          right: {value: x}
          wrong:
            - value: ab
              why: That combines the surviving data alone, which says nothing about the lost block.
            - value: p
              why: The parity is not a copy of any one block. The other data must be removed from it.
            - value: 15 - x
              why: That leaves an odd number of ones in each column. XOR parity makes the number even.
        verify: bitXor(bitXor(answer, b), a) == p
        steps:
          - title: Recall how to undo an exclusive or
            text: |
              XOR with the same value twice cancels it. So combining the parity with the surviving data leaves just the lost block.
          - title: Combine the surviving data
            text: |
              Write 1 wherever `@{bin(a, 4)}` and `@{bin(b, 4)}` differ, which gives `@{bin(ab, 4)}`.
          - title: Combine that with the parity
            text: |
              The lost block has a 1 wherever `@{bin(ab, 4)}` differs from `@{bin(p, 4)}`, so it is `@{bin(x, 4)}`.
        takeaway: Rebuilding one RAID 5 block means reading the rest of its stripe from every other disk.
      - id: three-failures-mirrored
        title: Surviving three failed disks
        skill: 2
        kind: chain
        variants:
          - {cap: 16, s: 4}
          - {cap: 10, s: 2}
          - {cap: 18, s: 3}
        let:
          n: 2 * cap / s
        prompt: |
          A RAID 10 array of mirrored pairs has @{cap} TB of usable space on @{s} TB disks, with no spares. Three disks fail before any is replaced, and every set of three is equally likely. What is the probability that no data is lost?
        number:
          answer: 100 * (n - 4) / (n - 1)
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * (n - 2) / (n - 1)
              why: That is the chance of surviving two failures. The third must also miss both exposed partners.
            - value: 300 / (n - 1)
              why: That is the probability that data is lost.
        run:
          python: |
            from itertools import combinations
            ok = [len({d // 2 for d in c}) == 3 for c in combinations(range(2 * @{cap} // @{s}), 3)]
            print(100 * sum(ok) / len(ok))
        steps:
          - title: Work out how many disks there are
            text: |
              Each pair supplies @{s} TB, so there are @{n / 2} pairs, or @{n} disks.
          - title: Count the harmless choices for each failure
            text: |
              Any disk may fail first. The second must miss the first one's partner, as @{n - 2} of the other @{n - 1} do. The third must miss two partners, as @{n - 4} of the last @{n - 2} do.
          - title: Require both to be harmless
            text: |
              The data survives only if the failures are in three different pairs.
              $$\frac{@{n - 2}}{@{n - 1}} \times \frac{@{n - 4}}{@{n - 2}} \approx @{fix(100 * (n - 4) / (n - 1), 1)}\%$$
        takeaway: RAID 10 is sure to survive only one failure, though it often survives more.
      - id: just-missed-request
        title: The wait of a request just behind the head
        skill: 1
        kind: chain
        variants:
          - {h: 150, r: 140}
          - {h: 120, r: 90}
          - {h: 60, r: 45}
        prompt: |
          A disk has cylinders 0 to 199. Its head is at @{h}, moving up, when a request arrives for cylinder @{r}.

          SCAN goes to 199 and serves requests on the way back. C-SCAN goes to 199, returns to 0 without serving any, and sweeps up again. Counting that return, how many **more** cylinders does the head travel before serving this request under C-SCAN?
        figures:
          - alt: On a line from 0 to 199, the head is at @{h} and is moving away from the request at @{r}.
            diagram: |
              height 90
              line 0,0 199,0 gray
              text 0,-10 "0"
              text 199,-10 "199"
              point @{r},0 "@{r}" below
              line @{h},0 @{h},16 orange
              arrow @{h},16 @{h + 30},16 "head at @{h}" orange tail above
        number:
          answer: 2 * r
          slips:
            - value: 398 - h + r
              why: That is the whole travel under C-SCAN, with nothing taken off for SCAN.
            - value: r
              why: That counts the climb from 0, but not the extra descent from @{r} to 0.
        run:
          python: |
            up = list(range(@{h}, 199))
            scan = up + list(range(199, -1, -1))
            cscan = up + [None] * 199 + list(range(200))
            print(cscan.index(@{r}) - scan.index(@{r}))
        steps:
          - title: Follow the head when it serves both ways
            text: |
              SCAN climbs to the edge and comes down as far as @{r}.
              $$@{199 - h} + @{199 - r} = @{398 - h - r}$$
          - title: Follow it when it serves only upward
            text: |
              C-SCAN climbs, crosses the whole disk and climbs again.
              $$@{199 - h} + 199 + @{r} = @{398 - h + r}$$
          - title: Compare the two journeys
            text: |
              The extra is the round trip from the request down to 0 and back.
              $$@{398 - h + r} - @{398 - h - r} = @{2 * r}$$
        takeaway: C-SCAN spends extra travel so that every cylinder is visited at equal intervals.
  - id: inodes-and-paths
    title: Inodes and Paths
    cards:
      - title: An inode finds a file's blocks
        text: |
          An **inode** holds a file's size, owner and block pointers. **Direct** pointers lead straight to the first data blocks. The **single indirect** pointer leads to a block full of pointers to the next ones. The **double indirect** pointer leads to a block of pointers to such blocks.

          If a block holds $k$ pointers, these two reach $k$ and $k^2$ data blocks. With 4 direct pointers and $k = 16$, a file can have $4 + 16 + 256 = 276$ blocks. Pointer blocks are made only when needed.
        figures:
          - alt: An inode points to data directly, through one pointer block, and through two levels of pointer blocks.
            graph: |
              digraph {
                ranksep=0.22; node [shape=box, height=0.3]
                inode; a [label="data"]; b [label="data"]; c [label="data"]
                node [label="pointers", color=orange]
                inode -> a; inode -> s -> b; inode -> d -> f -> c
              }
      - title: Following a path
        text: |
          A **directory** is a file whose data maps names to inode numbers. To look up one name, the kernel reads the directory's inode, which locates its data, and then reads that data.

          With nothing cached, opening `/etc/motd` reads the root's inode and data, the inode and data of `etc`, and the inode of `motd`. That is five reads before any of the file's contents. Caching lets later lookups skip what has been read.

          A **symbolic link** holds another path, which must then be followed in the same way.
    problems:
      - id: cold-path-reads
        title: Reading a file with a cold cache
        skill: 4
        variants:
          - {path: /home/ana/notes, d: 3, b: 2}
          - {path: /var/log/web/today, d: 4, b: 3}
          - {path: /usr/share/doc/zip/help, d: 5, b: 4}
        prompt: |
          Nothing is cached. Each inode takes one disk read, and each directory's data fits in one block. How many disk reads does it take to open `@{path}` and read all @{b} of its data blocks, which have direct pointers?
        number:
          answer: 2 * d + 1 + b
          slips:
            - value: 2 * d - 1 + b
              why: That leaves out the root directory, whose inode and data must be read too.
            - value: d + b
              why: That reads only data blocks. Each of them is found through an inode.
            - value: 2 * d + b
              why: That skips the file's own inode. The directory gives only its number.
        run:
          python: |
            reads = ["root inode"]
            for name in "@{path}".split("/")[1:]:
                reads += ["entry for " + name, "inode of " + name]
            print(len(reads) + @{b})
        steps:
          - title: Count the directories that are searched
            text: |
              The leading slash is the root, so there are @{d}. Each costs a read for its inode and another for its entries.
          - title: Reach the file itself
            text: |
              The last directory gives an inode number. Reading that inode shows where the file's blocks are.
          - title: Add the contents
            text: |
              The directories, the inode and the data take
              $$2 \times @{d} + 1 + @{b} = @{2 * d + 1 + b}$$
        takeaway: With nothing cached, every directory on a path costs at least two reads.
      - id: largest-file
        title: The largest file that an inode allows
        skill: 3
        variants:
          - {d: 12, B: 1, p: 4}
          - {d: 10, B: 2, p: 8}
          - {d: 8, B: 1, p: 8}
        let:
          k: B * 1024 / p
          n: d + k + k^2
        prompt: |
          An inode has @{d} direct pointers, one single indirect pointer and one double indirect pointer. Blocks are @{B} KiB (1 KiB is 1024 bytes), and a pointer takes @{p} bytes. What is the largest possible file?
        number:
          answer: n * B
          unit: KiB
          slips:
            - value: (d + 3 * k) * B
              why: That has the double indirect pointer reach twice as much as the single. Each of its @{k} entries leads to a whole block of pointers.
            - value: k^2 * B
              why: That is only the part under the double indirect pointer. The other pointers are still used.
        run:
          python: |
            def reach(depth):
                return sum(reach(depth - 1) for _ in range(0, @{B} * 1024, @{p})) if depth else @{B}
            print(sum(map(reach, [0] * @{d} + [1, 2])))
        steps:
          - title: Find how many pointers fill a block
            text: |
              An indirect block holds nothing else.
              $$\frac{@{B * 1024}}{@{p}} = @{k}$$
          - title: Add the data blocks reached by each route
            text: |
              Each level of indirection multiplies the reach by @{k}.
              $$@{d} + @{k} + @{k}^2 = @{commas(n)}$$
          - title: Convert blocks to a size
            text: |
              Each holds @{B} KiB, so the file can reach @{commas(n * B)} KiB. Pointer blocks are not part of its size.
        takeaway: Each level of indirection multiplies an inode's reach by the number of pointers in a block.
      - id: reads-at-an-offset
        title: Reaching one byte of a large file
        skill: 3
        kind: chain
        variants:
          - {off: 270000, key: two, res: 'That lies under the single indirect pointer, so one pointer block is read and then the data.'}
          - {off: 10000, key: one, res: 'That has a direct pointer, which is already in memory, so only the data block is read.'}
          - {off: 273000, key: three, res: 'That is the first block under the double indirect pointer, so two pointer blocks are read and then the data.'}
        prompt: |
          An inode has 10 direct pointers, followed by single, double and triple indirect pointers. A block has 1024 bytes and holds 256 pointers.

          The inode is in memory, but no blocks are cached. How many disk reads fetch the byte at offset @{commas(off)}, counting from 0?
        choice:
          pick: key
          options:
            - id: one
              text: 1 read
              why: The direct pointers cover only the first 10,240 bytes.
            - id: two
              text: 2 reads
              why: One pointer block and the data would be right only for file blocks 10 to 265.
            - id: three
              text: 3 reads
              why: The double indirect pointer starts at block 266, after both the 10 direct blocks and the next 256.
            - id: four
              text: 4 reads
              why: The inode needs no read, and the triple indirect pointer starts only at block 65,802.
        verify: 'answer == (off < 10240 ? "one" : (off < 10240 + 262144 ? "two" : "three"))'
        steps:
          - title: Turn the offset into a block number
            text: |
              Pointers lead to whole blocks, numbered from 0.
              $$\left\lfloor \frac{@{commas(off)}}{1024} \right\rfloor = @{floor(off / 1024)}$$
          - title: List the range that each route covers
            text: |
              Blocks 0 to 9 are direct. The next 256, from 10 to 265, are single indirect. The double indirect range starts at 266.
          - title: Count the blocks on the way to this one
            text: |
              @{res}
        takeaway: Each range of an inode starts where the last one ended and costs one more read.
      - id: path-through-symlink
        title: Opening a file through a symbolic link
        skill: 4
        kind: chain
        variants:
          - {a: /app/conf, b: /app/v2/etc/main, n1: 2, n2: 3, old: 'the root and `app`', fresh: '`v2` and `etc`', all: 4}
          - {a: /usr/bin/cc, b: /opt/gcc/bin/gcc, n1: 3, n2: 4, old: 'the root', fresh: '`/opt`, `/opt/gcc` and `/opt/gcc/bin`', all: 4}
          - {a: /srv/web/now, b: /srv/old/may/page, n1: 3, n2: 3, old: 'the root and `srv`', fresh: '`old` and `may`', all: 4}
        prompt: |
          `@{a}` is a symbolic link to the regular file `@{b}`. The link's text is stored in its inode.

          Each inode takes one disk read, and so does each directory's data. The cache starts empty and keeps everything that is read. How many reads does opening `@{a}` take, up to and including the target's inode?
        number:
          answer: 2 * n1 + 2 * n2
          slips:
            - value: 2 * n1 + 2 * all + 2
              why: That follows the second path from scratch, but its start is already in the cache.
            - value: 2 * n1 + 1
              why: That stops at the link's own inode, which holds only another path.
        run:
          python: |
            cache = set()
            for path in ("@{a}", "@{b}"):
                here = ""
                for name in path.split("/")[1:]:
                    cache |= {("inode", here), ("data", here)}
                    here += "/" + name
                cache.add(("inode", here))
            print(len(cache))
        steps:
          - title: Follow the path as far as the link
            text: |
              There are @{n1} directories, counting the root, and then the link's inode.
              $$2 \times @{n1} + 1 = @{2 * n1 + 1}$$
          - title: Follow the stored path, skipping what is cached
            text: |
              The search restarts at the top, with no reads for @{old}. The new directories are @{fresh}, at two reads each.
          - title: Finish at the target
            text: |
              Its inode takes one more read.
              $$@{2 * n1 + 1} + @{2 * n2 - 2} + 1 = @{2 * n1 + 2 * n2}$$
        takeaway: A symbolic link costs a second path lookup, less whatever the first one cached.
      - id: pointer-block-overhead
        title: The pointer blocks behind a file
        skill: 3
        kind: chain
        variants:
          - {n: 1000}
          - {n: 1800}
          - {n: 2570}
        let:
          r: n - 268
          k: ceil(r / 256)
        prompt: |
          An inode has 12 direct pointers, one single indirect pointer and one double indirect pointer, used in that order. A pointer block holds 256 pointers and is allocated only when needed.

          How many pointer blocks does a file with @{n} data blocks and no holes need?
        number:
          answer: k + 2
          slips:
            - value: k + 1
              why: That counts only blocks that point to data. The double indirect block above them is needed too.
            - value: '258'
              why: That builds the whole double indirect tree, but its lower blocks are made only as needed.
        run:
          python: |
            used = set()
            for b in range(12, @{n}):
                used |= {"single"} if b < 268 else {"double", (b - 268) // 256}
            print(len(used))
        steps:
          - title: Use up the cheaper routes
            text: |
              The direct pointers cover 12 blocks, and one pointer block covers 256 more. That leaves
              $$@{n} - 12 - 256 = @{r}$$
          - title: Cover the rest with lower pointer blocks
            text: |
              A partly filled one still takes a whole block.
              $$\left\lceil \frac{@{r}}{256} \right\rceil = @{k}$$
          - title: Count every block of pointers
            text: |
              Add the single indirect block and the double indirect block that points to these.
              $$1 + 1 + @{k} = @{k + 2}$$
        takeaway: A double indirect tree needs its top block plus one lower block for each group of data blocks.
  - id: links-and-crashes
    title: Links and Crashes
    cards:
      - title: Names are not files
        text: |
          A **hard link**, made by `ln a b`, is another directory entry for the same inode. All such names are equal, and the inode counts them. Removing a name lowers that **link count**, while renaming with `mv` keeps the inode and its count. The file is freed only when the count is zero and no process has it open.

          A **symbolic link**, made by `ln -s a c`, is a separate file holding the path `a`. It is not counted, and its path is looked up afresh on every use.

          After `rm a`, the name `b` still works, while `c` dangles.
      - title: Write down the plan first
        text: |
          Appending a block changes the data, the inode that points to it and the **bitmap** that marks it as used. A crash between these writes can leave them inconsistent.

          A **journal** first logs the new blocks, and then a **commit record**. Only after that are they written to their home locations, and then the log space is freed. Recovery replays committed transactions and ignores the rest.

          In **ordered** mode only metadata is logged. The file's data goes straight to its home, and must be there before the commit.
    problems:
      - id: journal-write-order
        title: The order of a journaled update
        skill: 6
        kind: recall
        prompt: |
          A file system journals both data and metadata, and uses no checksums. Put the writes of one update in the order in which they must reach the disk.
        order:
          - text: The new blocks go into the journal
            why: A crash here is harmless, as the file system itself is untouched.
          - text: The commit record is written
            why: It declares the logged blocks complete, so they must already be on disk.
          - text: The blocks go to their home locations
            why: Old contents may be overwritten only once recovery could finish the job.
          - text: The journal entry is marked free
            why: The logged copy is needed until every home write is done.
        steps:
          - title: Find the write that destroys the old state
            text: |
              Updating the home locations cannot be undone, so a complete copy of the update must exist beforehand.
          - title: Ask how recovery knows that a copy is complete
            text: |
              It trusts the commit record. That record must follow the logged blocks and precede the home writes.
          - title: Decide when the copy can go
            text: |
              Once all the home writes are on disk, nothing remains to replay.
        takeaway: At every moment, the disk must hold either the whole old state or the means to finish the new one.
      - id: when-space-returns
        title: When a deleted file's space comes back
        skill: 5
        variants:
          - {e1: '`log` is removed', e2: '`old` is removed', e3: The server closes the file, ev: [log, old, fd, cur], tr: 'Events 1 and 2 bring the link count to 0, but the server can still use its descriptor.', res: 'The close in event 3 drops the last reference.'}
          - {e1: The server closes the file, e2: '`log` is removed', e3: '`old` is removed', ev: [fd, log, old, cur], tr: 'After events 1 and 2, the name `old` still leads to the inode.', res: 'Removing it in event 3 drops the last reference.'}
        prompt: |
          A file has two hard links, `log` and `old`. A symbolic link, `cur`, points to `log`, and one server has the file open. These events happen in turn.

          1. @{e1}.
          2. @{e2}.
          3. @{e3}.
          4. `cur` is removed.

          When are the file's blocks freed?
        choice:
          right: At event 3
          wrong:
            - text: At event 1
              why: The name `old` still leads to the file, and no name is more real than another.
            - text: At event 2
              why: '@{tr}'
            - text: At event 4
              why: A symbolic link holds only a path, so it does not keep a file alive.
        run:
          python: |
            refs = {"log", "old", "fd"}
            for k, x in enumerate(@{ev}, 1):
                refs.discard(x)
                if not refs:
                    print("At event", k)
                    break
        steps:
          - title: List what keeps the inode alive
            text: |
              The two hard links and the open descriptor refer to it. The symbolic link does not.
          - title: Remove those references in turn
            text: |
              @{tr}
          - title: Find when none is left
            text: |
              @{res} The blocks are freed then, although `cur` still exists.
        takeaway: A file lasts until its last hard link and its last open descriptor are both gone.
      - id: name-reused
        title: Links after a name is reused
        skill: 5
        kind: chain
        prompt: |
          These commands run in an empty directory.

          ```text
          echo red > a
          ln a b
          ln -s a c
          mv a x
          ln -s x d
          echo blue > a
          rm x
          ```

          Match each later command to its result.
        match:
          - left: '`cat b`'
            right: Prints red
            why: It is a hard link to the first inode, which nothing has overwritten.
          - left: '`cat c`'
            right: Prints blue
            why: It holds the path `a`, which now names a new file.
          - left: '`cat d`'
            right: Reports no such file
            why: It holds the path `x`, which has gone, even though that inode survives.
        run:
          python: |
            D = {"a": ["red"]}
            D["b"] = D["a"]; D["c"] = "a"
            D["x"] = D.pop("a"); D["d"] = "x"
            D.setdefault("a", [""])[0] = "blue"
            del D["x"]
            for n in "bcd":
                f = D.get(D[n]) if isinstance(D[n], str) else D[n]
                print("Prints " + f[0] if f else "Reports no such file")
        steps:
          - title: Track the names of the first inode
            text: |
              It is named `a` and `b`, then `x` and `b`, and finally just `b`. It still holds red.
          - title: Decide what the second write changes
            text: |
              No file is named `a` at that moment, so the shell creates a new inode holding blue.
          - title: Look up each symbolic link's path as it is now
            text: |
              The path in `c` finds the new `a`. The path in `d` finds nothing.
        takeaway: A hard link follows the inode, and a symbolic link follows the name.
      - id: partial-append
        title: An append cut short with no journal
        skill: 6
        kind: chain
        prompt: |
          A file system with no journal appends a block by writing the data, the inode and the free-space bitmap. A crash lets only some of these reach the disk. Match each surviving set to its outcome before any repair.
        match:
          - left: The data only
            right: Consistent, as if nothing happened
            why: The bytes lie in a block that is still free and that nothing points to.
          - left: The bitmap only
            right: A block is lost to future use
            why: It is marked as used, but no file owns it or will ever free it.
          - left: The inode and the bitmap
            right: Metadata agrees, but the file has junk
            why: The file properly owns a block whose old contents were never replaced.
          - left: The inode and the data
            right: A good block may be given out twice
            why: The file reads correctly, but the bitmap still offers its block as free.
        steps:
          - title: Give each write its meaning
            text: |
              The inode says that the file owns the block. The bitmap says that nobody else may have it. The data makes it worth reading.
          - title: Find the cases where the metadata disagrees
            text: |
              A bitmap bit with no owner leaks the block. An owner with no bitmap bit lets a second file take the same block.
          - title: Check the contents where it agrees
            text: |
              With neither metadata write, the append simply vanishes. With both but no data, the file shows whatever the block held before.
        takeaway: Consistent metadata does not prove that a file's data was written.
      - id: crash-in-ordered-mode
        title: Recovery with a metadata journal
        skill: 6
        kind: chain
        variants:
          - {done: 'the data block and the logged metadata, but no commit record', key: old, s1: 'There is no commit record, so recovery ignores the logged inode and bitmap.', s2: 'The old inode does not point to the new block, which is still marked free.', s3: 'The data is on the disk but belongs to no file, so the append is cleanly lost.'}
          - {done: 'the data block, the logged metadata and the commit record', key: new, s1: 'The commit record is there, so recovery copies the logged inode and bitmap to their homes.', s2: 'The inode now includes the new block, and the bitmap marks it as used.', s3: 'The data reached that block before the commit, so the append is complete.'}
          - {done: 'the logged metadata and the commit record, but not the data block, because a faulty drive reordered the writes', key: junk, s1: 'Recovery sees a commit record and replays the inode and bitmap.', s2: 'The file is now one block longer, and its metadata is consistent.', s3: 'The data was never logged or written, so that block still has its earlier contents.'}
        prompt: |
          A file system journals only metadata, and writes data directly to its home. Power fails while one block is being appended to a file.

          The disk holds @{done}. The inode and bitmap at their home locations are unchanged. What is the file like after recovery?
        choice:
          pick: key
          options:
            - id: old
              text: It is as it was before the append
              why: The home copies are old, but recovery updates them from any committed transaction.
            - id: new
              text: It ends with the appended data
              why: That needs both the data block and a commit record on disk, and one is missing.
            - id: junk
              text: It ends with a block of stale bytes
              why: That needs an inode pointing to an unwritten block, but the data block was written.
            - id: free
              text: It owns a block that is marked free
              why: The inode and bitmap are in one transaction, so recovery applies both or neither.
        steps:
          - title: Decide whether the transaction is replayed
            text: |
              @{s1}
          - title: Read the resulting metadata
            text: |
              @{s2}
          - title: Check what became of the data
            text: |
              @{s3}
        takeaway: The commit record decides whether an update happened, so unlogged data must reach the disk before it.
