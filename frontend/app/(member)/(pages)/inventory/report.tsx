export { StockReportScreen as default } from '@/components/screens/stock-report/StockReportScreen';
