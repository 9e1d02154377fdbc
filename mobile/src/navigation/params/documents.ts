export type DocumentParams = {
  QuotePreview: { orderId: string };
  JobSheet: { orderId: string };
  BusinessProfile: undefined;
};
