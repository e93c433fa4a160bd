- id: riddle-001
  question: What dances in the sky on a leash?
  answer: A kite!
- id: riddle-002
  question: What has tiny teeth and climbs your coat?
  answer: A zipper!
- id: riddle-003
  question: What has spiky hair and visits your mouth?
  answer: Your toothbrush!
- id: riddle-004
  question: What comes out when you hug its tube?
  answer: Toothpaste!
- id: riddle-005
  question: What wiggles, then hides under your pillow?
  answer: A baby tooth!
- id: riddle-006
  question: What gives you a fluffy hug after baths?
  answer: Your towel!
- id: riddle-007
  question: What slips away and leaves your hands clean?
  answer: A bar of soap!
- id: riddle-008
  question: Which duck loves baths but has no feathers?
  answer: A rubber duck!
- id: riddle-009
  question: What drinks the whole bath when you’re done?
  answer: The drain! Glug, glug!
- id: riddle-010
  question: What floats, shines, and pops when you poke it?
  answer: A bubble!
- id: riddle-011
  question: What stretches across your face when you’re happy?
  answer: A smile!
- id: riddle-012
  question: Who brushes with you but makes no sound?
  answer: You, in the mirror!
- id: riddle-013
  question: What points at numbers and ticks all day?
  answer: A clock!
- id: riddle-014
  question: What swallows bread and pops it out crunchy?
  answer: A toaster!
- id: riddle-015
  question: Which soft twins hide inside your shoes?
  answer: Your socks!
- id: riddle-016
  question: What keeps winter inside your kitchen?
  answer: The freezer!
- id: riddle-017
  question: What gives your shirts a dizzy bath?
  answer: The washing machine!
- id: riddle-018
  question: What sniffs out pancakes before you see them?
  answer: Your nose!
- id: riddle-019
  question: What sings through a big black and white smile?
  answer: A piano!
- id: riddle-020
  question: What gets shorter with each picture you color?
  answer: A crayon!
- id: riddle-021
  question: What roars around the house eating crumbs?
  answer: The vacuum cleaner!
- id: riddle-022
  question: Which snack takes off its long yellow coat?
  answer: A banana!
- id: riddle-023
  question: What wears stripes and comes out after rain?
  answer: A rainbow!
- id: riddle-024
  question: Which seat flies higher with every push?
  answer: A swing!
- id: riddle-025
  question: What do you climb up just to whoosh down?
  answer: A slide!
- id: riddle-026
  question: What sneaks down its cone if you lick slowly?
  answer: Ice cream!
- id: riddle-027
  question: What comes to your party wearing candles?
  answer: Your birthday cake!
- id: riddle-028
  question: What grows rounder with every puff you blow?
  answer: A balloon!
- id: riddle-029
  question: What does rain leave behind for jumping in?
  answer: A puddle!
- id: riddle-030
  question: Who has stick arms and stays out all winter?
  answer: A snowman!
- id: riddle-031
  question: What bosses cars around with three colors?
  answer: A traffic light!
- id: riddle-032
  question: What stands by the road and gobbles letters?
  answer: A mailbox!
- id: riddle-033
  question: What drops its leafy clothes all over the yard?
  answer: A tree!
- id: riddle-034
  question: Which snack jumps around until it turns fluffy?
  answer: Popcorn!
- id: riddle-035
  question: What is a chick’s very first bedroom?
  answer: An egg!
- id: riddle-036
  question: What taps on your window, then dribbles away?
  answer: The rain!
- id: riddle-037
  question: Which little roof folds up when the rain stops?
  answer: An umbrella!
- id: riddle-038
  question: What looks like a sheep floating in the sky?
  answer: A cloud!
- id: riddle-039
  question: Who copies you on sunny days?
  answer: Your shadow!
- id: riddle-040
  question: Which big night-light is too high to reach?
  answer: The Moon!
- id: riddle-041
  question: What jumps from one sleepy mouth to another?
  answer: A yawn!
- id: riddle-042
  question: What starts with a tickle and ends with achoo?
  answer: A sneeze!
- id: riddle-043
  question: Which button stays on you in the bath?
  answer: Your belly button!
- id: riddle-044
  question: Which box holds a beach with no ocean?
  answer: A sandbox!
- id: riddle-045
  question: What is a sleeping bag for cold fingers?
  answer: A mitten!
- id: riddle-046
  question: What naps on a shelf, full of stories?
  answer: A book!
- id: riddle-047
  question: Who curls up wiggly and wakes up with wings?
  answer: A caterpillar!
- id: riddle-048
  question: Which movie plays only while you’re asleep?
  answer: A dream!
- id: riddle-049
  question: Which string goes exploring between your teeth?
  answer: Floss!
- id: riddle-050
  question: What wiggles behind your teeth and tastes your lunch?
  answer: Your tongue!
