import { useEffect, useRef, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import type { User } from '@domain/account/user';
import { isSameName, plainName, type Donor } from '@domain/money/donor';

const hasTaxDetails = ({ pan, address }: Donor) => Boolean(pan || address);
const donorOf = ({ displayName, pan, address }: User): Donor => ({
  name: displayName,
  pan,
  address,
});

/** Fills what the donor has left blank, once the profile is known: perhaps only after a sign-in. */
export function useDonorFromProfile(profile: User | null | undefined, is80G: boolean): void {
  const { getValues, resetField } = useFormContext<{ donor: Donor }>();
  const isFilled = useRef(getValues('donor.name') !== '');

  useEffect(() => {
    if (!profile || isFilled.current) return;
    isFilled.current = true;
    const typed = getValues('donor');
    const saved = donorOf(profile);
    if (typed.name ? !isSameName(typed.name, saved.name) : hasTaxDetails(typed)) return;
    for (const field of is80G ? (['name', 'pan', 'address'] as const) : (['name'] as const)) {
      if (!typed[field]) resetField(`donor.${field}`, { defaultValue: saved[field] ?? '' });
    }
  }, [profile, is80G, getValues, resetField]);
}

/** True while saving this donor would only add to the profile, and replace nobody in it. */
export function useCanRemember(profile: User | null | undefined, is80G: boolean): boolean {
  const { control, setValue } = useFormContext<{ donor: Donor; remember: boolean }>();
  const name = useWatch({ control, name: 'donor.name' });
  const saved = profile ? donorOf(profile) : null;
  const canRemember =
    saved !== null &&
    !hasTaxDetails(saved) &&
    (!saved.name || (is80G && isSameName(saved.name, name)));
  useEffect(() => {
    if (!canRemember) setValue('remember', false);
  }, [canRemember, setValue]);
  return canRemember;
}

/** A PAN and an address belong to one name: they leave the form with it, and come back with it. */
export function useTaxDetailsOfName(profile: User | null | undefined) {
  const { getValues, setValue, clearErrors } = useFormContext<{ donor: Donor }>();
  const [setAside, putAside] = useState<Donor[]>([]);
  const isNamingOwner = useRef(false);

  function show(donor: Donor | undefined) {
    setValue('donor.pan', donor?.pan ?? '');
    setValue('donor.address', donor?.address ?? '');
    clearErrors(['donor.pan', 'donor.address']);
  }

  return {
    lastSetAside: setAside[0],
    bringBack: () => show(setAside[0]),

    beforeRename(name: string) {
      const before = { ...getValues('donor') };
      if (isSameName(before.name, name)) return;
      // Details that were typed before any name wait for the whole of it.
      isNamingOwner.current ||= hasTaxDetails(before) && !plainName(before.name);
      if (isNamingOwner.current) return;
      if (hasTaxDetails(before)) putAside([before, ...setAside]);
      const known = profile ? [...setAside, donorOf(profile)] : setAside;
      show(known.find((donor) => donor.name && isSameName(donor.name, name)));
    },

    onNameFinished() {
      isNamingOwner.current = false;
    },
  };
}
