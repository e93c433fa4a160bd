import { Acorn } from '../../props/Acorn.jsx';
import { PlumpLeaf } from '../../props/PlumpLeaf.jsx';
import { SmallBlossom } from '../../props/SmallBlossom.jsx';
import { Sprout } from '../../props/Sprout.jsx';
import { OakTree } from '../../scenery/OakTree.jsx';
import { PolkaDots } from '../../shared/PolkaDots.jsx';
import { COLORS } from '../../shared/propColors.js';
import { PropFace } from '../../shared/PropFace.jsx';
import { RadialRepeat } from '../../shared/RadialRepeat.jsx';
import { ShadedOval } from '../../shared/ShadedOval.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { FRAMES } from './frames.js';
import { Medal } from './Medal.jsx';
import { METALS } from './metals.js';

function LevelMedal({ metal, fieldColors = ['#62C2FF', '#DDF8FF'], children }) {
  return (
    <Medal frame={FRAMES.level} metal={metal} fieldColors={fieldColors}>
      <ellipse cy="116" rx="140" ry="58" fill="#86DB55" />
      {children}
    </Medal>
  );
}

export const LEVEL_BADGES = {
  'level-2': (
    <LevelMedal metal={METALS.bronze}>
      <Sprout y={32} scale={0.92} x={-2} />
      <ShadedOval y={52} rx={44} ry={35} fill={COLORS.tan} />
      <PropFace expression="happy" y={47} scale={0.92} />
    </LevelMedal>
  ),
  'level-3': (
    <LevelMedal metal={METALS.silver} fieldColors={['#FFD45C', '#FFF6D6']}>
      <StrokedPath d="M0 80V-20" color={COLORS.brown} width={14} />
      <PlumpLeaf x={-4} y={54} rotation={-68} scale={0.66} color={COLORS.pine} />
      <PlumpLeaf x={4} y={46} rotation={68} scale={0.66} color={COLORS.pine} />
      <RadialRepeat count={8} y={-36}>
        <circle cy="-34" r="22" fill={COLORS.green} />
      </RadialRepeat>
      <circle cy="-36" r="36" fill={COLORS.green} />
      <PropFace expression="grin" y={-40} />
    </LevelMedal>
  ),
  'level-4': (
    <LevelMedal metal={METALS.gold}>
      <OakTree y={88} scale={0.38} color="#FF8FB6" />
      <SmallBlossom x={-46} y={-24} scale={0.72} color="white" centerColor={COLORS.gold} />
      <SmallBlossom x={4} y={-56} scale={0.8} color="white" centerColor={COLORS.gold} />
      <SmallBlossom x={48} y={-20} scale={0.66} color="white" centerColor={COLORS.gold} />
      <PolkaDots points="-54,34 50,42 -34,76 38,78" radius={5} color={COLORS.pink} />
    </LevelMedal>
  ),
  'level-5': (
    <LevelMedal metal={METALS.platinum} fieldColors={['#FF8A5C', COLORS.lemon]}>
      <OakTree y={96} scale={0.43} />
      <Acorn x={-52} y={8} scale={0.24} rotation={8} />
      <Acorn x={2} y={-34} scale={0.24} />
      <Acorn x={56} y={10} scale={0.24} rotation={-8} />
    </LevelMedal>
  ),
};
