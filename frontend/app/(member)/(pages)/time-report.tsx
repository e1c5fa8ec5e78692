export { TimeReportScreen as default } from '@/components/screens/time-report/TimeReportScreen';
