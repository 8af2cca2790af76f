export function isFullyClaimed(coupon: { claimedQty: number; totalQty: number }): boolean {
  return coupon.claimedQty >= coupon.totalQty;
}
