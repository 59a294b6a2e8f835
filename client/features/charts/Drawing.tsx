import type { ReactElement } from 'react';
import Svg from 'react-native-svg';
import type { DrawingProps } from './chartLayout';
import { RankingChart } from './RankingChart';
import { TimeChart } from './TimeChart';

export function Drawing(props: DrawingProps): ReactElement {
  return (
    <Svg width={props.width} height={props.height}>
      {props.kind === 'ranking' ? <RankingChart {...props} /> : <TimeChart {...props} />}
    </Svg>
  );
}
