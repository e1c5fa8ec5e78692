export const STOCK_LIMITS = {
  items: 20_000,
  demoItems: 500,
  areas: 50,
  unitLength: 30,
  barcodeLength: 64,
  historyPage: 100,
} as const;
