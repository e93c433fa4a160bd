- id: vehicles-01
  text: The Wright brothers’ first airplane flight lasted twelve seconds. You brush your teeth for much longer!
- id: vehicles-02
  text: Some trains float above their tracks, lifted and pushed along by powerful magnets.
- id: vehicles-03
  text: The first hot air balloon passengers were a sheep, a duck, and a rooster.
- id: vehicles-04
  text: The biggest dump trucks have tires twice as tall as a grown-up.
- id: vehicles-05
  text: Three moon buggies that astronauts drove are still parked on the Moon.
- id: vehicles-06
  text: The rocket that first took people to the Moon was taller than a thirty-story building.
- id: vehicles-07
  text: The first bicycles had no pedals. Riders pushed along with their feet, just like on a balance bike.
- id: vehicles-08
  text: The biggest cargo ships are longer than three soccer fields in a row.
- id: vehicles-09
  text: A submarine dives by filling its tanks with water, and rises by blowing the water out.
- id: vehicles-10
  text: Some buses can drive straight into a river and chug along like a boat.
- id: vehicles-11
  text: An icebreaker ship slides its nose onto the frozen sea and cracks a path with its weight.
- id: vehicles-12
  text: A car with two jet engines once raced across a desert faster than sound!
- id: vehicles-13
  text: Long ago, fire engines were pulled by horses, and spotted dogs ran along to clear the way.
- id: vehicles-14
  text: A little robot helicopter, about as heavy as a pineapple, has flown on Mars.
- id: vehicles-15
  text: Some firefighting planes fill up by skimming across a lake, scooping dozens of bathtubs of water in seconds.
- id: vehicles-16
  text: One of the very first cars had three wheels and went about as fast as a bicycle.
- id: vehicles-17
  text: In one German city, people ride to school on a train that hangs underneath its track.
- id: vehicles-18
  text: An airplane once flew around the world, one hop at a time, powered only by sunshine.
- id: vehicles-19
  text: The white stripes that jets leave in the sky are long, skinny clouds made of ice.
- id: vehicles-20
  text: Some racing sailboats have underwater wings that lift the whole boat above the waves.
