import { Character } from '../../../characters/Character.jsx';
import { KnitHat } from '../../../props/KnitHat.jsx';
import { Snowman } from '../../../props/Snowman.jsx';
import { Songbird } from '../../../props/Songbird.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { ScarfCoil } from './Scarf.jsx';

function Earmuffs() {
  return (
    <Symmetric>
      <StrokedPath d="M0-22Q100-22 116 70" color={COLORS.crimson} width={11} />
      <ShadedOval x={116} y={84} rx={26} ry={35} fill={COLORS.pink} />
    </Symmetric>
  );
}

export function Pebble({ turnCount = 0, ...props }) {
  return <Character species="penguin" neck={<ScarfCoil turnCount={turnCount} />} {...props} />;
}

export function Willow(props) {
  return <Character species="cat" hat={<Earmuffs />} {...props} />;
}

export function Dottie(props) {
  return (
    <Character
      species="duck"
      hat={<KnitHat y={14} scale={1.45} rotation={6} color={COLORS.mint} trimColor="#FFFFFF" />}
      {...props}
    />
  );
}

export function HillSnowman(props) {
  return <Snowman hasScarf={false} {...props} />;
}

/** The detail to find on every page. */
export function Cardinal(props) {
  return <Songbird color={COLORS.red} scale={0.5} {...props} />;
}
