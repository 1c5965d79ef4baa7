/** By GeoNames' first-level code, which its towns and its postal file share. */
const statesByCode: Record<number, string> = {
  1: 'Andaman and Nicobar Islands',
  2: 'Andhra Pradesh',
  3: 'Assam',
  5: 'Chandigarh',
  7: 'Delhi',
  9: 'Gujarat',
  10: 'Haryana',
  11: 'Himachal Pradesh',
  12: 'Jammu and Kashmir',
  13: 'Kerala',
  14: 'Lakshadweep',
  16: 'Maharashtra',
  17: 'Manipur',
  18: 'Meghalaya',
  19: 'Karnataka',
  20: 'Nagaland',
  21: 'Odisha',
  22: 'Puducherry',
  23: 'Punjab',
  24: 'Rajasthan',
  25: 'Tamil Nadu',
  26: 'Tripura',
  28: 'West Bengal',
  29: 'Sikkim',
  30: 'Arunachal Pradesh',
  31: 'Mizoram',
  33: 'Goa',
  34: 'Bihar',
  35: 'Madhya Pradesh',
  36: 'Uttar Pradesh',
  37: 'Chhattisgarh',
  38: 'Jharkhand',
  39: 'Uttarakhand',
  40: 'Telangana',
  41: 'Ladakh',
  52: 'Dadra and Nagar Haveli and Daman and Diu',
};

export function stateName(code: string | undefined): string {
  const name = statesByCode[Number(code)];
  if (!name) throw new Error(`No state has the GeoNames code ${code}`);
  return name;
}
