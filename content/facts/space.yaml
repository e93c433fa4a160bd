- id: space-01
  text: The Sun is so big that about one million Earths could fit inside it.
- id: space-02
  text: Astronauts’ footprints are still on the Moon, because there is no wind or rain to sweep them away.
- id: space-03
  text: On Mars, the daytime sky is the color of butterscotch, and the sunsets glow blue.
- id: space-04
  text: Saturn’s rings are made of bits of ice, some as small as sand and some as big as houses.
- id: space-05
  text: Astronauts can grow two inches taller in space! They shrink back when they come home.
- id: space-06
  text: A year on Mercury lasts just eighty-eight Earth days. You could have a birthday every three months!
- id: space-07
  text: Sunshine zooms through space for about eight minutes before it lands on your face.
- id: space-08
  text: The Moon pulls so gently that a grown-up there would weigh about as much as a toddler does here.
- id: space-09
  text: Jupiter is more than twice as heavy as all of our other planets put together.
- id: space-10
  text: The planet Uranus spins on its side, like a ball rolling around the Sun.
- id: space-11
  text: Astronauts circling the Earth on a space station see about sixteen sunrises every day.
- id: space-12
  text: Spilled water in a spaceship does not make a puddle. It floats around in wobbly balls!
- id: space-13
  text: If you could drive to the Moon at highway speed without stopping, it would take about five months.
- id: space-14
  text: Mars has a volcano more than twice as tall as Mount Everest, the highest mountain on Earth.
- id: space-15
  text: The stars are faraway suns. Many that you see at night are bigger than our own Sun!
- id: space-16
  text: Space is silent. With no air to carry the sound, you could not hear a drum right beside you.
- id: space-17
  text: Astronauts strap their sleeping bags to the wall, so they do not float away while they dream.
- id: space-18
  text: On Neptune, summer lasts about forty years, and it is still much colder than your freezer.
- id: space-19
  text: Venus spins the opposite way from Earth, so the Sun there rises in the west.
- id: space-20
  text: The Moon makes no light of its own. Moonlight is really sunshine bouncing off gray rock and dust.
