import { Character } from '../../../characters/Character.jsx';
import { dressSpecies } from '../../../characters/dressSpecies.jsx';
import { Fedora } from '../../../props/Fedora.jsx';
import { CastShadow } from '../../../scenery/CastShadow.jsx';
import { ExpressiveFace } from '../../../shared/ExpressiveFace.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { Twinkles } from '../../../shared/Twinkles.jsx';

const STAR_PAJAMAS = dressSpecies('fox', {
  color: '#22D3DB',
  sleeveColor: '#4FE3E8',
  trouserColor: '#14AFCF',
  markings: (
    <>
      <Twinkles points="-44,-104 40,-92 46,-126 -20,-80" color="#FFFFFF" scale={0.7} />
      <Symmetric>
        <path d="M0-150L50-176L52-128Z" fill="white" />
      </Symmetric>
      <PolkaDots points="0,-128 0,-104 0,-80" radius={5} color={COLORS.gold} />
    </>
  ),
});
const SEQUIN_PAJAMAS = dressSpecies('elephant', {
  color: COLORS.gold,
  trouserColor: '#FF5FA0',
  markings: (
    <GridRepeat x={-90} y={-160} columnCount={8} rowCount={5} step={[26, 22]} stagger={13}>
      <circle r={5} fill="#FFF6C9" />
    </GridRepeat>
  ),
});

export function DiscoJuniper(character) {
  return <Character species={STAR_PAJAMAS} {...character} />;
}

export function DiscoMabel(character) {
  return <Character species={SEQUIN_PAJAMAS} {...character} />;
}

export function SugarCube(transform) {
  return (
    <Transform {...transform}>
      <CastShadow radius={100} />
      <StrokedPath
        d="M-36-50V-6H-54M30-50V-6H12M-80-110Q-112-100-122-136M96-110Q128-100 134-136"
        color="#E3DCFA"
        width={15}
      />
      <path d="M-80-190L-50-220H104V-72L74-42Z" fill="#D6CCF5" stroke="#D6CCF5" strokeWidth={8} />
      <ShadedBox x={-4} y={-116} width={160} height={156} radius={14} fill="#FFFFFF">
        <PolkaDots
          points="-60,-60 -40,56 56,-58 50,52 -64,36 8,-64 16,62"
          radius={4}
          color="#D6CCF5"
        />
      </ShadedBox>
      <ExpressiveFace x={-10} y={-122} scale={0.68} expression="worried" gaze={[-1, -0.6]} />
      <Fedora x={16} y={-212} scale={0.6} rotation={8} color="#FF5FA0" bandColor="#FFFFFF" />
    </Transform>
  );
}

export function CakeSlice(transform) {
  return (
    <Transform {...transform}>
      <CastShadow radius={110} />
      <StrokedPath d="M-30-50V-6H-48M40-50V-6H22" color={COLORS.tan} width={15} />
      <ShadedBox y={-122} width={210} height={160} radius={12} fill={COLORS.sand}>
        <StrokedPath d="M-110 58H110" color={COLORS.bark} width={18} />
        <path
          d="M-110-80H110V80H84V-54Q64-34 44-56Q20-38 0-56Q-24-38-46-56Q-80-34-110-56Z"
          fill="#FF8FC0"
        />
      </ShadedBox>
      <path d="M-105-198L54-268Q100-250 105-198Z" fill="#FFB8D9" />
      <ShadedOval x={44} y={-238} rx={38} ry={20} fill="#FFFFFF" />
      <StrokedPath d="M44-280Q46-310 66-316" color={COLORS.green} width={6} />
      <ShadedOval x={44} y={-268} rx={23} fill={COLORS.red} />
      <ExpressiveFace x={-12} y={-128} scale={0.66} expression="surprised" gaze={[-1, -0.3]} />
    </Transform>
  );
}
