skills:
  - Link a star's altitude to its declination and your latitude
  - Follow a star's schedule from week to week
  - Explain daylight and the noon Sun from the tilt of the axis
  - Read the Moon's phase and timetable from its position
  - Connect angular size, true size and distance
  - Work out which eclipse an alignment gives
lessons:
  - id: turning-sky
    title: The Turning Sky
    cards:
      - title: Your latitude tilts the sky
        text: |
          **Altitude** is the angle above the horizon, up to 90° at the **zenith** overhead. In the north, the sky turns about the **north celestial pole**, whose altitude equals your latitude.

          A star's **declination** is the latitude over which it passes, with south negative. At its highest, it misses your zenith by the gap between its declination and your latitude. From 50° N, a star of declination +20° passes 30° south of the zenith, at an altitude of 60°.
        figures:
          - alt: The sky from 50° N. The pole is 50° above the northern horizon, and a star is 60° above the southern horizon.
            diagram: |
              height 150
              line -5,0 5,0
              arc 0,0 5 0..180 gray
              text -5,0 "N" left
              text 5,0 "S" right
              line 0,0 5<130 dashed blue
              line 0,0 5<60 orange
              angle -5,0 0,0 5<130 "50°"
              angle 5,0 0,0 5<60 "60°"
              point 5<130 "Pole" above-left
              point 0,5 "Zenith" above
              point 5<60 "Star" above-right
      - title: Stars that never set
        text: |
          Each star circles the pole at a fixed angle, 90° minus its declination. If that angle is less than the pole's altitude, the whole circle clears the horizon, and the star is **circumpolar**.

          From 25° N, stars north of declination +65° never set. In the same way, stars south of −65° never rise, since they miss the zenith by more than 90°. All the others rise and set.
      - title: Four minutes earlier each night
        text: |
          Earth turns once relative to the stars in about 23 h 56 min, a **sidereal day**. Meanwhile it moves about 1° along its orbit, so it must turn for 4 minutes more to face the Sun again. That makes the 24 h **solar day** of our clocks.

          So a star rises about 4 minutes earlier each day, or 2 hours earlier each month. Over one orbit, the stars gain exactly one whole turn: 365 solar days hold 366 sidereal days.
    problems:
      - id: highest-altitude
        title: How high a star climbs
        skill: 1
        variants:
          - {star: Sirius, dec: -17, lat: 41}
          - {star: Antares, dec: -26, lat: 34}
          - {star: Spica, dec: -11, lat: 52}
        prompt: |
          @{star} has a declination of $@{dec}^\circ$. What is its greatest altitude for an observer at latitude @{lat}° N?
        number:
          answer: 90 - (lat - dec)
          unit: degrees
          slips:
            - value: lat - dec
              why: That is the star's angle down from the zenith. Altitude is measured up from the horizon.
            - value: 90 - (lat + dec)
              why: That drops the minus sign, which puts the star north of the equator.
        verify: near(sind(answer), sind(lat) * sind(dec) + cosd(lat) * cosd(dec))
        steps:
          - title: Find where the star passes overhead
            text: |
              Declination is latitude on the sky, so @{star} passes through the zenith at @{-dec}° S.
          - title: Measure how far that is from the observer
            text: |
              Each degree of latitude between the two places moves the star one degree from the zenith.
              $$@{lat}^\circ + @{-dec}^\circ = @{lat - dec}^\circ$$
          - title: Count from the horizon instead
            text: |
              The zenith is 90° up, so the star stands above the southern horizon by
              $$90^\circ - @{lat - dec}^\circ = @{90 - lat + dec}^\circ$$
        takeaway: A star at its highest misses the zenith by the gap between its declination and your latitude.
      - id: weeks-later
        title: A star's rising some weeks on
        skill: 2
        variants:
          - {h: 9, n: 20}
          - {h: 10, n: 25}
          - {h: 9, n: 35}
        let:
          t: 60 * h - 4 * n
        prompt: |
          A star rises at @{h}:00 p.m. tonight. At about what time will it rise @{n} days from now? The clocks are not changed in between.
        choice:
          show: '@{floor(it / 60)}:@{floor(mod(it, 60) / 10)}@{mod(it, 10)} p.m.'
          right: {value: t}
          wrong:
            - value: 60 * h + 4 * n
              why: That makes the star later each night. The sidereal day is shorter than the clock's day, so the star comes around early.
            - value: 60 * h
              why: That has the stars keep clock time. Clocks follow the Sun, which drifts against the stars.
            - value: 60 * h - n
              why: That allows one minute a day. The daily shift is one degree, which takes Earth 4 minutes to turn.
        verify: abs(answer - (60 * h + n * 1436.07 - n * 1440)) < 4
        steps:
          - title: Compare the star's day with the clock's day
            text: |
              The star returns to the horizon after about 23 h 56 min, so by the clock it is 4 minutes early each night.
          - title: Let the daily gains add up
            text: |
              After @{n} days, the star is ahead by $@{n} \times 4 = @{4 * n}$ minutes.
          - title: Count back from tonight's time
            text: |
              Going back @{floor(4 * n / 60)} h @{mod(4 * n, 60)} min from @{h}:00 p.m. gives @{floor(t / 60)}:@{mod(t, 60)} p.m.
        takeaway: The stars run ahead of the clock by about four minutes a day.
      - id: four-daily-paths
        title: The daily paths of four stars
        skill: 1
        variants:
          - {lat: 40, a: 70, b: 10, c: 62}
          - {lat: 32, a: 75, b: 25, c: 70}
        prompt: |
          You observe from latitude @{lat}° N. Match each declination to the daily path of a star that has it.
        match:
          - left: $+@{a}^\circ$
            right: Never sets
            why: It is only @{90 - a}° from a pole that stands @{lat}° high.
          - left: $+@{lat}^\circ$
            right: Passes straight overhead
            why: Its declination equals your latitude.
          - left: $-@{b}^\circ$
            right: Rises, but stays in the south
            why: It reaches only @{90 - lat - b}° above the southern horizon.
          - left: $-@{c}^\circ$
            right: Never rises
            why: It is always at least @{lat + c}° from your zenith.
        verify: cosd(lat + a) < 0 and cosd(lat + b) > 0 and cosd(lat + c) < 0
        steps:
          - title: Find the stars whose circles clear the horizon
            text: |
              The pole is @{lat}° up, so any star within @{lat}° of it never sets. That takes a declination above $90^\circ - @{lat}^\circ = @{90 - lat}^\circ$, and only +@{a}° qualifies.
          - title: Find the stars that never reach it
            text: |
              The horizon is 90° from your zenith, so you can see south only to $@{lat}^\circ - 90^\circ = @{lat - 90}^\circ$. The star at −@{c}° is beyond that.
          - title: Compare the other two with your latitude
            text: |
              The star at +@{lat}° crosses the zenith. The one at −@{b}° passes @{lat + b}° south of it.
        takeaway: Your latitude splits the stars into those that never set, those that never rise, and those that do both.
      - id: pole-from-two-altitudes
        title: A star measured twice in one night
        skill: 1
        kind: chain
        variants:
          - {lo: 28, hi: 76}
          - {lo: 18, hi: 82}
          - {lo: 41, hi: 73}
        let:
          r: (hi - lo) / 2
        prompt: |
          During a long winter night, a star is seen due north at its lowest altitude, @{lo}°. About 12 hours later, it is due north again at its highest, @{hi}°. What is its declination?
        figures:
          - alt: Two lines of sight lead to the star, at @{lo}° and @{hi}° above the northern horizon.
            diagram: |
              height 150
              line -5,0 5,0
              arc 0,0 5 0..180 gray
              text -5,0 "N" left
              text 5,0 "S" right
              line 0,0 5<@{180 - lo} dashed blue
              line 0,0 5<@{180 - hi} dashed blue
              point 5<@{180 - lo} "@{lo}°" above-left
              point 5<@{180 - hi} "@{hi}°" above
        number:
          answer: 90 - r
          unit: degrees
          slips:
            - value: (lo + hi) / 2
              why: That is the altitude of the pole, which gives the observer's latitude.
            - value: r
              why: That is the star's angle from the pole. Declination is measured from the equator.
            - value: 90 - (hi - lo)
              why: That uses the full width of the star's circle as its distance from the pole.
        verify: lat = lo + 90 - answer; near(sind(hi), cosd(answer - lat)) and answer > lat
        steps:
          - title: Locate the center of the star's circle
            text: |
              The two sightings are its bottom and top, so the pole is midway between them.
              $$\frac{@{lo}^\circ + @{hi}^\circ}{2} = @{(lo + hi) / 2}^\circ$$
          - title: Find the circle's radius
            text: |
              The star keeps the same angle from the pole all day.
              $$@{hi}^\circ - @{(lo + hi) / 2}^\circ = @{r}^\circ$$
          - title: Convert to declination
            text: |
              The pole has a declination of 90°, so the star's is $90^\circ - @{r}^\circ = @{90 - r}^\circ$.
        takeaway: The top and bottom of a circumpolar star's path reveal both your latitude and its declination.
      - id: drift-on-another-planet
        title: Rising times on another planet
        skill: 2
        kind: chain
        variants:
          - {H: 30, N: 59}
          - {H: 20, N: 49}
          - {H: 36, N: 39}
        prompt: |
          A planet spins in the same direction as it orbits, as Earth does. Its solar day lasts @{H} hours, and its year is exactly @{N} of those days. How many minutes earlier does a distant star rise at each successive rising, compared with a full solar day?
        number:
          answer: 60 * H / (N + 1)
          unit: min
          slips:
            - value: '4'
              why: That is Earth's figure. This planet covers much more of its orbit each day.
            - value: 60 * H / N
              why: That shares the gained day among @{N} risings, but the star rises @{N + 1} times in the year.
        verify: near(1 / (60 * H - answer), 1 / (60 * H) + 1 / (60 * H * N))
        steps:
          - title: Count the star's risings in one year
            text: |
              Going once around the orbit cancels one turn relative to the planet's sun. So @{N} solar days hold @{N + 1} turns relative to the stars.
          - title: Find the time between two risings
            text: |
              A solar day is $@{H} \times 60 = @{60 * H}$ minutes. Share the year among the turns.
              $$\frac{@{N} \times @{60 * H}}{@{N + 1}} = @{60 * H * N / (N + 1)}\ \text{min}$$
          - title: Compare the two kinds of day
            text: |
              The star comes back early by
              $$@{60 * H} - @{60 * H * N / (N + 1)} = @{60 * H / (N + 1)}\ \text{min}$$
        takeaway: The stars gain one whole day in each orbit, so a short year makes them drift quickly.
  - id: seasons-and-phases
    title: Seasons and Phases
    cards:
      - title: The tilt makes the seasons
        text: |
          Earth's axis is tilted by 23.5°. So the Sun's declination swings from +23.5° at the June **solstice** to −23.5° in December, passing 0° at the **equinoxes**. Its noon altitude follows the rule for any star. At 60° N in June, it misses the zenith by 36.5° and stands 53.5° high.

          The hemisphere tipped toward the Sun has steeper sunlight and longer days. The equator always gets about 12 hours. At a solstice, places within 23.5° of the sunward pole get 24, and those within 23.5° of the other pole get none.
      - title: A phase is a point of view
        text: |
          The Sun always lights half of the Moon. We see none of that half at **new moon** and all of it at **full moon**. The lit part that we see **waxes** (grows) through crescent, first quarter and **gibbous**, which means more than half lit. It then **wanes** through gibbous, third quarter and crescent. The cycle takes 29.5 days.
        figures:
          - alt: Seen from the north with sunlight from the right, the Moon orbits counterclockwise. It is new on the right, at first quarter at the top, full on the left and at third quarter at the bottom.
            diagram: |
              circle 0,0 3 gray dashed
              point 0,0 "Earth" below blue
              point 3,0 "New" right
              point 0,3 "First quarter" above
              point -3,0 "Full" left
              point 0,-3 "Third quarter" below
              arc 0,0 2.4 20..70 arrow
              arrow 7,1.5 5,1.5 "Sunlight" orange mid above
              arrow 7,-1.5 5,-1.5 orange
      - title: The phase sets the timetable
        text: |
          The Moon moves eastward away from the Sun, through 360° in each cycle. The sky turns westward at 15° an hour, so every 15° makes the Moon follow the Sun by another hour.

          Take a Sun that rises at 6 a.m., is highest at noon and sets at 6 p.m. A crescent 30° east of it runs 2 hours behind. It rises at 8 a.m., is highest at 2 p.m. and sets at 8 p.m.
    problems:
      - id: rank-daylight
        title: Daylight at a solstice
        skill: 3
        variants:
          - {month: December, lit: S, dark: N, pole: south}
          - {month: June, lit: N, dark: S, pole: north}
        prompt: |
          It is the @{month} solstice. Order these latitudes by their hours of daylight, fewest first.
        order:
          - text: 75° @{dark}
            why: It is within 23.5° of the dark pole, so the Sun does not rise.
          - text: 40° @{dark}
            why: It is winter there, and the day is shorter than the night.
          - text: The equator
            why: Half of the equator is always in sunlight.
          - text: 23.5° @{lit}
            why: It has the highest noon Sun, but only about 13.5 hours of daylight.
          - text: 70° @{lit}
            why: It is within 23.5° of the sunlit pole, so the Sun does not set.
        steps:
          - title: Decide which pole leans toward the Sun
            text: |
              In @{month} it is the @{pole} pole, so days are longer than 12 hours in that hemisphere and shorter in the other.
          - title: Find the places with no sunrise or no sunset
            text: |
              These lie beyond latitude $90^\circ - 23.5^\circ = 66.5^\circ$. So 75° @{dark} gets no Sun, and 70° @{lit} gets 24 hours.
          - title: Fill in the latitudes between
            text: |
              The nearer a circle of latitude is to the sunlit pole, the more of it lies in daylight. That gives 40° @{dark}, the equator and 23.5° @{lit}.
        takeaway: At a solstice, days lengthen toward the sunlit pole, even past the place where the Sun is overhead.
      - id: phase-from-position
        title: The Moon at one point of its orbit
        skill: 4
        variants:
          - {A: 135, key: waxg}
          - {A: 315, key: wanc}
          - {A: 225, key: wang}
        prompt: |
          The diagram looks down on the Moon's orbit from the north, and is not to scale. What phase do people on Earth see?
        figures:
          - alt: Sunlight comes from the right. The Moon orbits counterclockwise and has gone @{A}° around from the direction of the Sun.
            diagram: |
              height 170
              circle 0,0 3 gray dashed
              point 0,0 "Earth" below blue
              point 3<@{A} "Moon"
              arc 0,0 2.4 20..70 arrow
              arrow 7,1 5,1 "Sunlight" orange mid above
              arrow 7,-1 5,-1 orange
        choice:
          pick: key
          options:
            - id: waxc
              text: Waxing crescent
              why: That needs the Moon on the sunward side of Earth, having just passed the Sun's direction.
            - id: waxg
              text: Waxing gibbous
              why: A waxing Moon has yet to reach the point opposite the Sun. This one has passed it.
            - id: wang
              text: Waning gibbous
              why: That needs the Moon less than a quarter of an orbit past the point opposite the Sun.
            - id: wanc
              text: Waning crescent
              why: A crescent lies on the sunward side of Earth. Here we face most of the Moon's lit half.
        verify: 'answer == ((1 - cosd(A)) / 2 > 0.5 ? (sind(A) > 0 ? "waxg" : "wang") : (sind(A) > 0 ? "waxc" : "wanc"))'
        steps:
          - title: Mark the half of the Moon that is lit
            text: |
              It is the half facing the sunlight, on the right, wherever the Moon is in its orbit.
          - title: See how much of that half faces Earth
            text: |
              @{key == "wanc" ? "The Moon is on the sunward side of Earth, so we face mostly its night side and see a crescent." : "The Moon is on the side of Earth away from the Sun, so we face mostly its day side, and it is gibbous."}
          - title: Follow the orbit forward
            text: |
              @{A < 180 ? "The Moon is heading for the point opposite the Sun, where it will be full. So it is waxing." : "The Moon has passed the point opposite the Sun and is heading back toward new. So it is waning."}
        takeaway: The Moon's angle from the Sun gives its shape, and its direction of travel tells waxing from waning.
      - id: moon-timetable
        title: When each Moon rises
        skill: 4
        prompt: |
          At the equator, the Sun rises at 6 a.m. and sets at 6 p.m. Match each phase of the Moon to its approximate rising time there.
        match:
          - left: First quarter
            right: Noon
            why: It is 90° east of the Sun, so it rises 6 hours after sunrise.
          - left: Full
            right: 6 p.m.
            why: It is opposite the Sun, so it rises as the Sun sets.
          - left: Third quarter
            right: Midnight
            why: It is 270° east of the Sun, so it rises 18 hours after sunrise.
          - left: Waning crescent
            right: 3 a.m.
            why: It is nearly back at the Sun, and it comes up a little before dawn.
        steps:
          - title: Give each phase its angle east of the Sun
            text: |
              First quarter is at 90°, full at 180° and third quarter at 270°. A waning crescent is at about 315°.
          - title: Turn the angles into delays
            text: |
              The sky turns 15° an hour, so these Moons follow the Sun by 6, 12, 18 and 21 hours.
          - title: Add the delays to sunrise
            text: |
              Counting on from 6 a.m. gives noon, 6 p.m., midnight and 3 a.m.
        takeaway: Each quarter of the cycle of phases makes the Moon rise about six hours later.
      - id: tilt-from-noon-sun
        title: Measuring a planet's tilt
        skill: 3
        kind: chain
        variants:
          - {hi: 67, lo: 17}
          - {hi: 74, lo: 10}
          - {hi: 58, lo: 30}
        let:
          T: (hi - lo) / 2
        prompt: |
          A lander sits in the northern hemisphere of a planet. Over one year, its noon Sun is always due south, at altitudes from @{lo}° in midwinter to @{hi}° in midsummer. North of what latitude does this planet have a midnight Sun in midsummer? Treat the Sun as a point, and ignore any atmosphere.
        number:
          answer: 90 - T
          unit: degrees
          slips:
            - value: T
              why: That is the tilt. The midnight Sun reaches that far from the pole, not from the equator.
            - value: 90 - 2 * T
              why: That takes the whole yearly swing as the tilt. The Sun swings by the tilt on each side of the equator.
            - value: 90 - (hi + lo) / 2
              why: That is the lander's own latitude.
        verify: dec = 90 - answer; lat = 90 - hi + dec; near(sind(lo), cosd(lat + dec))
        steps:
          - title: Relate the yearly swing to the tilt
            text: |
              The Sun's declination runs from one tilt south of the equator to one tilt north, so the swing is twice the tilt.
              $$\frac{@{hi}^\circ - @{lo}^\circ}{2} = @{T}^\circ$$
          - title: Place the midsummer Sun relative to the pole
            text: |
              With a declination of +@{T}°, it circles the celestial pole at $90^\circ - @{T}^\circ = @{90 - T}^\circ$.
          - title: Ask where that circle clears the horizon
            text: |
              The pole must stand more than @{90 - T}° high. Its altitude equals the latitude, so the Sun stays up north of @{90 - T}°.
        takeaway: A planet's tilt is half the noon Sun's yearly swing, and its polar circles lie that far from the poles.
      - id: moon-days-later
        title: Planning a night's observing
        skill: 4
        kind: chain
        variants:
          - {seen: sunset, A: 90, now: at first quarter, n: 15, key: third, then: at third quarter}
          - {seen: sunrise, A: 270, now: at third quarter, n: 22, key: full, then: full}
          - {seen: midnight, A: 180, now: full, n: 22, key: first, then: at first quarter}
        let:
          q: round(n / 7.375)
        prompt: |
          From the equator, you see the Moon at its highest just at @{seen}. Its phases repeat every 29.5 days. Which phase will it be nearest to @{n} days later?
        choice:
          pick: key
          options:
            - id: new
              text: New moon
              why: The Moon is @{now} now, so the next new moon is about @{round((360 - A) / 360 * 29.5)} days away.
            - id: first
              text: First quarter
              why: '@{A == 90 ? "That is the present phase. It takes a whole cycle to return, not half of one." : "That is only half a cycle from the present third quarter, or about 15 days."}'
            - id: full
              text: Full moon
              why: '@{A == 90 ? "That counts from a new moon, but the Moon is already a quarter of the way around." : "That is the present phase, which returns only after the whole 29.5 days."}'
            - id: third
              text: Third quarter
              why: That counts @{n} days from a new moon, but the Moon is already @{now}.
        verify: answer == ["new", "first", "full", "third"][mod(round((A + 360 * n / 29.5) / 90), 4) + 1]
        steps:
          - title: Work out the present phase from the time
            text: |
              The Sun is highest at noon, so this Moon runs @{A / 15} hours behind it. It is $@{A / 15} \times 15^\circ = @{A}^\circ$ east of the Sun, and so it is @{now}.
          - title: Measure the wait in quarters of a cycle
            text: |
              One quarter lasts about 7.4 days, so @{n} days is very nearly @{q} quarters.
          - title: Step through the phases
            text: |
              They run new, first quarter, full, third quarter and new again. After @{q} steps from the present phase, the Moon is @{then}.
        takeaway: The time at which the Moon is highest tells you its phase, and each week moves it on by a quarter.
  - id: sizes-and-eclipses
    title: Apparent Sizes and Eclipses
    cards:
      - title: How big something looks
        text: |
          An object's **angular size** is the angle that it spans on the sky. For a small angle, a diameter $D$ at a distance $d$ in the same unit spans
          $$\theta = 57.3^\circ \times \frac{D}{d}$$
          A 2 cm coin at 100 cm spans about 1.15°, and it would span half of that at twice the distance. One degree is 60 **arcminutes** (′) or 3600 **arcseconds** (″).
      - title: Shadows in line
        text: |
          A shadow has a core, the **umbra**, where the whole Sun is hidden. Around it is the **penumbra**, where only part is.

          A **solar eclipse** needs a new moon. It is total in the Moon's umbra and partial in its penumbra. If the Moon is centered but looks smaller than the Sun, a bright ring remains, and the eclipse is **annular**.

          A **lunar eclipse** needs a full moon. It is total if all of the Moon enters Earth's umbra, partial if some does, and penumbral if it enters only the penumbra.
      - title: Why eclipses are not monthly
        text: |
          The Moon's orbit is tilted by about 5° to Earth's, which is ten times the Moon's apparent width. So most new and full moons pass above or below the line through the Sun and Earth.

          The orbit crosses the plane of Earth's orbit at two opposite points, the **nodes**. Eclipses happen only when the nodes line up with the Sun. These **eclipse seasons** last about five weeks and come a little under six months apart.
    problems:
      - id: planet-disk
        title: The size of a planet's disk
        skill: 5
        variants:
          - {name: Jupiter, D: 143000, d: 630}
          - {name: Mars, D: 6790, d: 78}
          - {name: Venus, D: 12100, d: 105}
        let:
          a: 57.3 * D / (d * 1e6)
        prompt: |
          @{name} is @{commas(D)} km across. What is its angular size when it is @{d} million km from Earth?
        number:
          answer: 3600 * a
          significant: 3
          unit: arcseconds
          slips:
            - value: a
              why: That is the angle in degrees, each of which holds 3600 arcseconds.
            - value: 60 * a
              why: That is the angle in arcminutes. Multiply by 60 once more.
        verify: near(2 * d * 1e6 * tand(answer / 7200), D, 0.001)
        steps:
          - title: Put both lengths in the same unit
            text: |
              The diameter is in kilometers, so write the distance as $@{sci(d * 1e6, 3)}$ km.
          - title: Turn their ratio into an angle
            text: |
              The planet is far smaller than its distance, so the small-angle rule holds.
              $$57.3 \times \frac{@{commas(D)}}{@{sci(d * 1e6, 3)}} \approx @{sig(a, 4)}$$
          - title: Change degrees to arcseconds
            text: |
              There are 3600 in each degree.
              $$@{sig(a, 4)} \times 3600 \approx @{sig(3600 * a, 3)}$$
        takeaway: Angular size depends only on the ratio of diameter to distance.
      - id: places-in-a-shadow
        title: Four spacecraft behind the Moon
        skill: 6
        prompt: |
          The Sun is far off to the left. The shaded cone is the Moon's umbra, and the dashed lines are the outer edges of its penumbra. Match each spacecraft to its view of the Sun.
        figures:
          - alt: P is inside the umbra. Q is on the shadow's center line, beyond the umbra's tip. R is beside the umbra, inside the penumbra. S is outside the penumbra.
            diagram: |
              polygon 0.17,0.98 6,0 0.17,-0.98 gray fill
              circle 0,0 1
              text -1,0 "Moon" left
              line -0.17,0.98 9.5,2.9 dashed orange
              line -0.17,-0.98 9.5,-2.9 dashed orange
              point 2,0 "P" right
              point 8.5,0 "Q" right
              point 6,-1.2 "R" right
              point 2.5,2.6 "S" right
        match:
          - left: Spacecraft P
            right: No part of the Sun's disk
            why: In the umbra, the Moon looks larger than the Sun and covers it all.
          - left: Spacecraft Q
            right: A bright ring
            why: Past the umbra's tip, the Moon is centered on the Sun but looks too small to cover it.
          - left: Spacecraft R
            right: A disk with one side missing
            why: Off the center line, the Moon overlaps only one side of the Sun.
          - left: Spacecraft S
            right: The whole disk
            why: Outside the penumbra, the Moon blocks none of the Sun.
        steps:
          - title: Sort the points by how much light reaches them
            text: |
              No direct sunlight enters the umbra, so P sees a total eclipse. Point S is outside the whole shadow and sees none.
          - title: Move back along the center line
            text: |
              The Moon shrinks with distance, and at the cone's tip it just covers the Sun. From Q it is smaller still, which leaves a ring.
          - title: Move off to one side
            text: |
              From R, the two disks are out of line, so the eclipse is partial.
        takeaway: The same alignment gives a total, annular or partial eclipse, depending on where you are in the shadow.
      - id: two-weeks-after
        title: The eclipse that follows another
        skill: 6
        kind: chain
        prompt: |
          A solar eclipse takes place early in an eclipse season. Which of these could come after it?
        choice:
          right: A lunar eclipse two weeks later
          wrong:
            - text: A solar eclipse two weeks later
              why: Half a cycle after a new moon, the Moon is on the far side of Earth and cannot cover the Sun.
            - text: A lunar eclipse one week later
              why: The Moon is then at first quarter, 90° away from Earth's shadow.
            - text: A solar eclipse three months later
              why: The Moon is new again, but the nodes no longer point to the Sun, so its shadow misses Earth.
        steps:
          - title: Fix the phase at the first eclipse
            text: |
              The Moon is between the Sun and Earth, so it is new. It will be full about two weeks later.
          - title: See which eclipse that phase allows
            text: |
              A full moon is opposite the Sun, where Earth's shadow lies, so it can give only a lunar eclipse.
          - title: Check that the nodes are still in line
            text: |
              The season lasts about five weeks, so that full moon falls inside it. Three months on is midway between seasons, when no eclipse is possible.
        takeaway: An eclipse needs both the right phase and a Moon near one of its nodes.
      - id: last-total-eclipse
        title: The farthest a moon can cover the Sun
        skill: 5
        kind: chain
        variants:
          - {D: 3475, s: 32.5, when: January}
          - {D: 3475, s: 31.5, when: July}
          - {D: 3475, s: 32.0, when: April}
        let:
          d: 57.3 * D * 60 / s
        prompt: |
          In early @{when}, the Sun spans @{s} arcminutes. The Moon is @{commas(D)} km across. What is the greatest distance from an observer at which the Moon can still give a **total** eclipse?
        number:
          answer: d
          significant: 3
          unit: km
          slips:
            - value: d / 60
              why: That uses the arcminutes as if they were degrees.
            - value: d / 2
              why: That sets the Moon's radius against the Sun's full width.
        verify: near(120 * atand(D / 2 / answer), s, 0.001)
        steps:
          - title: State what a total eclipse needs
            text: |
              The Moon must look at least as wide as the Sun. It shrinks with distance, so at the limit the two angles are equal.
          - title: Put the Sun's angle in degrees
            text: |
              A degree is 60 arcminutes.
              $$\frac{@{s}}{60} \approx @{fix(s / 60, 4)}$$
          - title: Solve for the Moon's distance
            text: |
              From $\theta = 57.3^\circ \times D/d$, we get $d = 57.3^\circ \times D/\theta$.
              $$\frac{57.3 \times @{D}}{@{fix(s / 60, 4)}} \approx @{commas(round(d / 1000) * 1000)}\ \text{km}$$
              The Moon is often farther than this, so many central eclipses are annular.
        takeaway: One body can hide another only while its angular size is at least as large.
      - id: crossing-the-umbra
        title: A full moon near Earth's shadow
        skill: 6
        kind: chain
        variants:
          - {s: 3600, key: partial}
          - {s: 2200, key: total}
          - {s: 7400, key: pen}
        prompt: |
          At the Moon's distance, Earth's umbra has a radius of 4600 km, and its penumbra has an outer radius of 8200 km. The Moon's radius is 1740 km. At its closest, the Moon's center passes @{s} km from the shadow's center. What kind of eclipse is it?
        figures:
          - alt: Earth's shadow seen face on. A round umbra lies at the center of a wider, round penumbra.
            diagram: |
              height 170
              circle 0,0 8.2 dashed orange
              circle 0,0 4.6 gray fill
              text 0,0 "Umbra"
              text 0,6 "Penumbra"
        choice:
          pick: key
          options:
            - id: total
              text: A total lunar eclipse
              why: The whole Moon must be in the umbra, but its far edge is @{s + 1740} km from the center.
            - id: partial
              text: A partial lunar eclipse
              why: That needs the umbra's edge, at 4600 km, to cut across the Moon. The Moon spans @{s - 1740} to @{s + 1740} km.
            - id: pen
              text: A penumbral lunar eclipse
              why: That needs the Moon to miss the umbra, but its near edge comes within @{s - 1740} km of the center.
            - id: none
              text: No eclipse of any kind
              why: The Moon need not cross the exact center. Its near edge is well inside the 8200 km shadow.
        verify: 'n = countOf(f(k) = hypot(s + 1740 * cosd(k), 1740 * sind(k)) < 4600, 1, 360); answer == (n == 360 ? "total" : n > 0 ? "partial" : "pen")'
        steps:
          - title: Locate the Moon's near and far edges
            text: |
              They lie one Moon radius to each side of its center.
              $$\begin{aligned} @{s} - 1740 &= @{s - 1740}\ \text{km} \\ @{s} + 1740 &= @{s + 1740}\ \text{km} \end{aligned}$$
          - title: Compare both with the umbra
            text: |
              The umbra ends at 4600 km. @{key == "total" ? "Both edges are inside it." : key == "partial" ? "The near edge is inside it, but the far edge is not." : "Neither edge is inside it, though the near one is within the penumbra."}
          - title: Name the eclipse
            text: |
              @{key == "total" ? "No direct sunlight reaches the Moon, so the eclipse is total." : key == "partial" ? "Only part of the Moon loses all direct sunlight, so the eclipse is partial." : "The Moon only dims a little, so the eclipse is penumbral."}
        takeaway: A lunar eclipse is named for how much of the Moon enters the umbra, so follow its edges and not its center.
