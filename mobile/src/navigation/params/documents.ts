export type DocumentParams = {
  QuotePreview: { orderId: string };
  JobSheet: { orderId: string };
  PaymentQr: { orderId: string };
  BusinessProfile: undefined;
};
