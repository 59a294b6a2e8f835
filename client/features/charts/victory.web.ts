// The parts that victory-native wraps, taken one by one to keep the download small.
export { VictoryAxis } from 'victory-axis';
export { VictoryBar } from 'victory-bar';
export { VictoryChart } from 'victory-chart';
export { VictoryLabel } from 'victory-core';
export { VictoryLine } from 'victory-line';
export { VictoryScatter } from 'victory-scatter';
