function describeReconciliation(reconciliation) {
  if (!reconciliation) {
    return [
      'warning: there was no readable database to compare with. Register numbers issued after the backup will be issued again, and later deactivations, role changes and password changes are undone.',
    ];
  }
  return [
    ...reconciliation.skippedRanges.map(
      ({ workspace, firstNumber, lastNumber }) =>
        `warning: workspace=${workspace} issued ${firstNumber} to ${lastNumber} after the backup. These numbers stay unused.`,
    ),
    ...reconciliation.revertedAccounts.map(
      ({ workspace, email }) =>
        `warning: workspace=${workspace} email=${email} has its earlier password, role or active status again.`,
    ),
  ];
}

export function describeRestore({ createdAt, replacedDirectory, reconciliation }) {
  return [
    `Restored the backup of ${createdAt}. Every user has to sign in again.`,
    ...(replacedDirectory ? [`The replaced data is in ${replacedDirectory}`] : []),
    ...describeReconciliation(reconciliation),
  ].join('\n');
}
