title: 'Physics: Waves and Optics'
field: science
order: 23
areas:
  - id: oscillations
    title: Oscillations
    figures: true
  - id: traveling-waves
    title: Traveling Waves
    figures: true
  - id: superposition-standing-waves
    title: Superposition and Standing Waves
    figures: true
  - id: sound
    title: Sound
  - id: reflection-refraction
    title: Reflection and Refraction
    figures: true
  - id: mirrors-lenses-instruments
    title: Mirrors, Lenses and Instruments
    figures: true
  - id: interference-of-light
    title: Interference of Light
    figures: true
  - id: diffraction-polarization
    title: Diffraction and Polarization
    figures: true
