import { addMonths } from 'date-fns/addMonths';

import type { AppConfiguration } from '@/services/AppConfiguration';
import type { Clock } from '@/services/Clock';
import { ListenerSet } from '@/services/ListenerSet';
import type {
  PurchaseResult,
  PurchaseService,
  StoreProduct,
  StorePurchase,
} from '@/services/PurchaseService';

/** Follows the App Store or Google Play, according to `configuration.platform`. */
export class FakePurchaseService implements PurchaseService {
  /** `unreachable` rejects each call. With `unresponsive`, no call settles. */
  connectionState: 'connected' | 'unreachable' | 'unresponsive' = 'connected';
  /** With `unanswered`, `purchase` never settles, and `approvePendingPurchase` completes it. */
  purchaseStatus: PurchaseResult['status'] | 'refused' | 'unanswered' = 'purchased';
  originalDownloadDate: Date | null = null;
  /** The store account's records. `expiresAt` is set for every subscription, on either platform. */
  ownedPurchases: StorePurchase[] = [];
  readonly finishedTransactionIds = new Set<string>();
  managementOpenCount = 0;
  private pendingProductId: string | null = null;
  private readonly listeners = new ListenerSet();

  constructor(
    private readonly clock: Clock,
    private readonly configuration: AppConfiguration,
  ) {}

  async listProducts(): Promise<StoreProduct[]> {
    await this.connect();
    const { monthly, yearly, yearPass } = this.configuration.productIds;
    return [
      { productId: monthly, displayPrice: '£2.99' },
      { productId: yearly, displayPrice: '£19.99' },
      { productId: yearPass, displayPrice: '£17.99' },
    ];
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    const isOwned = (await this.listPurchases()).some((owned) => owned.productId === productId);
    if (isOwned && this.isAndroid) throw new Error(`productId ${productId} is already owned`);
    const status = this.purchaseStatus;
    if (status === 'refused') throw new Error(`The store refused productId ${productId}`);
    if (status === 'purchased') return { status, purchase: this.addPurchase(productId) };
    if (status === 'canceled') return { status };
    this.pendingProductId = productId;
    return status === 'pending' ? { status } : new Promise(() => undefined);
  }

  async listPurchases(): Promise<StorePurchase[]> {
    await this.connect();
    const now = this.clock.getCurrentTime();
    this.ownedPurchases = this.ownedPurchases.map((purchase) => this.renewUntil(purchase, now));
    return this.ownedPurchases
      .filter(({ expiresAt }) => expiresAt === null || expiresAt > now)
      .map((purchase) => this.hideExpiryOnAndroid(purchase));
  }

  restore(): Promise<StorePurchase[]> {
    return this.listPurchases();
  }

  async finishPurchase({ transactionId }: StorePurchase): Promise<void> {
    await this.connect();
    this.finishedTransactionIds.add(transactionId);
  }

  async consumePurchase({ productId }: StorePurchase): Promise<void> {
    await this.connect();
    if (this.isAndroid) this.refundPurchase(productId);
  }

  subscribeToPurchases(listener: () => void): () => void {
    return this.listeners.subscribe(listener);
  }

  async getOriginalDownloadDate(): Promise<Date | null> {
    await this.connect();
    return this.isAndroid ? null : this.originalDownloadDate;
  }

  async openSubscriptionManagement(): Promise<void> {
    this.managementOpenCount += 1;
  }

  /** Records a purchase without an event, as if it were made on another device. */
  addPurchase(productId: string, transactionDate = this.clock.getCurrentTime()): StorePurchase {
    const expiresAt = this.getPeriodEnd(productId, transactionDate);
    const transactionId = `${productId}-${transactionDate.getTime()}`;
    const willRenew = expiresAt !== null;
    const purchase = { productId, transactionId, transactionDate, expiresAt, willRenew };
    this.ownedPurchases.push(purchase);
    return this.hideExpiryOnAndroid(purchase);
  }

  approvePendingPurchase(): void {
    if (this.pendingProductId === null) return;
    this.addPurchase(this.pendingProductId);
    this.pendingProductId = null;
    this.listeners.emit();
  }

  /** Removes the product's purchases without an event, as a refund does on iOS. */
  refundPurchase(productId: string): void {
    this.ownedPurchases = this.ownedPurchases.filter((owned) => owned.productId !== productId);
  }

  /** Subscriptions stay active until their period ends. */
  cancelRenewal(): void {
    this.ownedPurchases = this.ownedPurchases.map((owned) => ({ ...owned, willRenew: false }));
  }

  private get isAndroid(): boolean {
    return this.configuration.platform === 'android';
  }

  private async connect(): Promise<void> {
    if (this.connectionState === 'unreachable') throw new Error('The store is unreachable');
    if (this.connectionState === 'unresponsive') await new Promise(() => undefined);
  }

  private getPeriodEnd(productId: string, periodStart: Date): Date | null {
    const { monthly, yearPass } = this.configuration.productIds;
    if (productId === yearPass) return null;
    return addMonths(periodStart, productId === monthly ? 1 : 12);
  }

  private renewUntil(purchase: StorePurchase, now: Date): StorePurchase {
    const { productId, expiresAt, willRenew } = purchase;
    if (!willRenew || expiresAt === null || expiresAt > now) return purchase;
    const transactionDate = this.isAndroid ? purchase.transactionDate : expiresAt;
    const periodEnd = this.getPeriodEnd(productId, expiresAt);
    return this.renewUntil({ ...purchase, transactionDate, expiresAt: periodEnd }, now);
  }

  private hideExpiryOnAndroid(purchase: StorePurchase): StorePurchase {
    return this.isAndroid ? { ...purchase, expiresAt: null } : purchase;
  }
}
