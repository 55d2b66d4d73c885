export { BarChart } from './BarChart.js';
export { DonutChart } from './DonutChart.js';
export { LineChart } from './LineChart.js';
