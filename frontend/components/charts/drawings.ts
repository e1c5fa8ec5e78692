// All that needs the SVG library is one download. Imported anywhere else, the library would join the first screen.
export { BarChart } from 'react-native-gifted-charts';
export { QrCode } from './QrCode';
export { StockPlot } from './StockPlot';
