/** A receipt that is still in the queue has no hash yet. */
function listMatchKeys({ receipt, date, amountGross, currency }) {
  return [
    ...(receipt ? [{ reason: 'same_receipt', key: receipt.sha256 ?? receipt.fileKey }] : []),
    { reason: 'same_amount', key: `${date}/${amountGross}/${currency}` },
  ];
}

/**
 * For each line of `claim`, why it looks like another line of the same person, or null.
 *
 * The server's `duplicateReason` ignores the person's other editable claims, so that it reveals no
 * draft. This adds the matches among the claims that the device holds, queued lines included.
 */
export function listDuplicateReasons(claim, knownClaims) {
  const otherClaims = knownClaims.filter(
    other => other.userId === claim.userId && other.id !== claim.id,
  );
  const countsByKey = new Map();
  for (const line of [claim, ...otherClaims].flatMap(({ lines }) => lines)) {
    for (const { key } of listMatchKeys(line)) {
      countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
    }
  }
  return claim.lines.map(
    line =>
      listMatchKeys(line).find(({ key }) => countsByKey.get(key) > 1)?.reason ??
      line.duplicateReason,
  );
}
