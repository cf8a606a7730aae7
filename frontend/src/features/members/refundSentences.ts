/** What to say about the money of someone who goes, given what they paid and what is under way. */
export function refundSentences(premiumPaid: number, chargePending: boolean) {
  const sentences: ("refund" | "pendingRefund" | "noRefund")[] = [];
  if (premiumPaid > 0) sentences.push("refund");
  if (chargePending) sentences.push("pendingRefund");
  if (sentences.length === 0) sentences.push("noRefund");
  return sentences;
}
