import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useScheme } from './theme';

const inks = {
  light: {
    sky: '#F3DFC1',
    sun: '#E4572E',
    far: '#7FB5BD',
    face: '#17708A',
    deep: '#0D4F63',
    near: '#0B2F3D',
    foam: '#FFFDF8',
    rider: '#0B2F3D',
  },
  dark: {
    sky: '#0E2A38',
    sun: '#FF8A5C',
    far: '#1C4C5E',
    face: '#1F7590',
    deep: '#124B60',
    near: '#092532',
    foam: '#DDEBEC',
    rider: '#FF8A5C',
  },
};

/** The product's picture: a wave, a rider and the sun. It fills its parent. */
export function Seascape(): ReactNode {
  const ink = inks[useScheme()];
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 400 400" preserveAspectRatio="xMidYMid slice">
      <Rect width="400" height="400" fill={ink.sky} />
      <Circle cx="292" cy="150" r="44" fill={ink.sun} />
      <Path d="M0 214h400v186H0z" fill={ink.far} />
      <Path
        d="M0 190c30-52 78-82 128-76 36 4 58 30 56 58-12-16-34-20-48-6-22 24 4 70 70 84 60 13 130 6 194 0v150H0z"
        fill={ink.face}
      />
      <Path d="M0 236c30-50 72-80 112-82-26 30-12 92 62 116 70 22 150 14 226 6v124H0z" fill={ink.deep} />
      <Path
        d="M22 158c28-34 66-50 106-46 38 4 60 31 56 62-4-9-10-14-17-16 0-8-8-15-17-13-3-9-14-14-24-9-6-8-19-9-27-2-9-4-21-1-26 7-11-1-20 4-24 12-10-2-19 0-27 5z"
        fill={ink.foam}
      />
      <Path d="M0 330c70-22 130 10 200 4s130-30 200-14v80H0z" fill={ink.near} />
      <Path
        d="M150 232c14 12 28 18 44 21"
        stroke={ink.foam}
        strokeWidth="3"
        strokeLinecap="round"
        fill="none"
      />
      <Path d="M190 248c20 1 42 6 60 14-22 2-46-3-60-14z" fill={ink.foam} />
      <Path
        d="M206 250l7-13-1-12 14 12-1 17M212 225l9-17M221 209l-15-1-10 5M221 209l12 7 12 1"
        stroke={ink.rider}
        strokeWidth="5.5"
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      <Circle cx="226" cy="198" r="5.5" fill={ink.rider} />
    </Svg>
  );
}
