// Takes from Node what Hermes lacks, so that code which needs it fails here as it would on a phone.
delete Array.prototype.toSorted;
delete Array.fromAsync;
delete Object.groupBy;
delete Map.groupBy;

const intlOfHermes = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!intlOfHermes.includes(name)) delete Intl[name];
}
