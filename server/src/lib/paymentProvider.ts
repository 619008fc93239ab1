export interface PaymentProvider {
  getStatus(
    ref: string
  ): Promise<{ status: 'pending' | 'succeeded' | 'failed'; amountKobo: number }>;
}
