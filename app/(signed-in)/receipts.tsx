export { ReceiptsScreen as default } from '@/screens/payment/ReceiptsScreen';
