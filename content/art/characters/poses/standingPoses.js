const LEFT_HAND_ON_HIP = { x: -82, y: -82, bend: -30 };

/** Each pose lists its differences from the default pose of resolvePose.js. */
export const STANDING_POSES = {
  stand: {},
  wave: { lean: -3, headTilt: -4, rightHand: { x: 146, y: -198, bend: 13, gesture: 'open' } },
  cheer: {
    leftHand: { x: -148, y: -196, bend: 10, gesture: 'open' },
    rightHand: { x: 148, y: -196, bend: 10, gesture: 'open' },
    leftFoot: { x: -46, y: 0 },
    rightFoot: { x: 46, y: 0 },
  },
  point: {
    lean: 4,
    headTilt: -4,
    headTurn: 0.6,
    bodyTurn: 0.4,
    leftHand: LEFT_HAND_ON_HIP,
    rightHand: { x: 156, y: -164, bend: 5, gesture: 'point' },
  },
  hold: {
    leftHand: { x: -32, y: -100, bend: -17, layer: 'front' },
    rightHand: { x: 32, y: -100, bend: -17, layer: 'front' },
  },
  reach: {
    lean: 9,
    offset: [4, -10],
    headTilt: -20,
    headTurn: 0.6,
    bodyTurn: 0.6,
    leftHand: { x: -106, y: -120, bend: -8 },
    rightHand: { x: 168, y: -250, bend: 16, gesture: 'open', layer: 'front' },
    leftFoot: { x: -62, y: -22, rotation: 55 },
    rightFoot: { x: 26, y: -8, rotation: 22 },
  },
  carry: {
    leftHand: { x: -112, y: -362, bend: 52 },
    rightHand: { x: 112, y: -362, bend: 52 },
    leftFoot: { x: -50, y: 0, bend: 5 },
    rightFoot: { x: 50, y: 0, bend: 5 },
  },
  hug: {
    lean: 8,
    headTilt: 5,
    headTurn: 0.5,
    bodyTurn: 0.7,
    leftHand: { x: 70, y: -112, bend: -18, layer: 'front' },
    rightHand: { x: 150, y: -150, bend: 12, layer: 'back' },
    leftFoot: { x: -48, y: -8, rotation: 28 },
    rightFoot: { x: 30, y: 0 },
  },
  think: {
    headTilt: -7,
    headTurn: 0.3,
    leftHand: LEFT_HAND_ON_HIP,
    rightHand: { x: 56, y: -186, bend: 26, layer: 'front' },
  },
  shrug: {
    headTilt: 9,
    leftHand: { x: -130, y: -160, bend: 24, gesture: 'open' },
    rightHand: { x: 132, y: -152, bend: 24, gesture: 'open' },
  },
  'cover-eyes': {
    leftHand: { x: -55, y: -255, bend: 26, gesture: 'spread', layer: 'front' },
    rightHand: { x: 55, y: -255, bend: 26, gesture: 'spread', layer: 'front' },
    leftFoot: { x: -30, y: 0 },
    rightFoot: { x: 30, y: 0 },
  },
  'hands-behind': {
    headTilt: 6,
    lean: -2,
    leftHand: { x: -44, y: -84, bend: -28, layer: 'back' },
    rightHand: { x: 44, y: -84, bend: -28, layer: 'back' },
    rightFoot: { x: 36, y: -8, rotation: 24 },
  },
  'hands-on-hips': {
    leftHand: LEFT_HAND_ON_HIP,
    rightHand: { ...LEFT_HAND_ON_HIP, x: 82 },
    leftFoot: { x: -52, y: 0 },
    rightFoot: { x: 52, y: 0 },
  },
  brush: {
    hasToothbrush: true,
    rightHand: { x: 112, y: -164, bend: 22, layer: 'front' },
  },
};
