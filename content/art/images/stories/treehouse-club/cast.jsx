import { Character } from '../../../characters/Character.jsx';
import { Acorn } from '../../../props/Acorn.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

function Neckerchief() {
  return (
    <ShadedPath
      d="M-60-12H60Q64 8 44 20L0 50L-44 20Q-64 8-60-12Z"
      fill={PALETTE.club}
      lightOffset={[-4, -7]}
    >
      <circle cy={22} r={9} fill={PALETTE.gold} />
    </ShadedPath>
  );
}

function HairBow() {
  return (
    <Transform x={-56} y={-6} rotation={-24}>
      <Symmetric>
        <ShadedPath
          d="M0 0Q30-40 50-28Q62 0 50 26Q30 36 0 0Z"
          fill={COLORS.pink}
          lightOffset={[0, -7]}
        >
          <PolkaDots points="28,-10 44,8 44,-16 28,12" radius={4} />
        </ShadedPath>
      </Symmetric>
      <ShadedOval rx={13} fill={COLORS.crimson} />
    </Transform>
  );
}

export function Mabel(props) {
  return <Character species="elephant" hat={<HairBow />} {...props} />;
}

export function Maple(props) {
  return <Character species="squirrel" neck={<Neckerchief />} {...props} />;
}

export function Milo(props) {
  return <Character species="mouse" neck={<Neckerchief />} {...props} />;
}

export function Hazel(props) {
  return <Character species="hedgehog" neck={<Neckerchief />} {...props} />;
}

/** The detail to find on every page. */
export function LittleAcorn(props) {
  return <Acorn expression="happy" scale={0.34} {...props} />;
}
