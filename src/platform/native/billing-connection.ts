import { initConnection } from 'expo-iap';

interface BillingConnection {
  /** Connects if needed, then runs `request`. `canMakePayments` is false under an iOS restriction. */
  runRequest<Result>(request: (canMakePayments: boolean) => Promise<Result>): Promise<Result>;
}

/** Shares one store connection between requests, and connects again after any failure. */
export function createBillingConnection(): BillingConnection {
  let connection: Promise<boolean> | undefined;
  return {
    async runRequest(request) {
      try {
        connection ??= initConnection();
        const canMakePayments = await connection;
        if (!canMakePayments) connection = undefined;
        return await request(canMakePayments);
      } catch (error) {
        connection = undefined;
        throw error;
      }
    },
  };
}
