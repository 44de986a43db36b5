import { formatNumber, parseWholeNumber } from './number';

const formatAmount = (amount) => (amount ? formatNumber(amount) : '');

const buildHelperValues = (profile) => ({
  services: profile.services ?? [],
  availability: profile.availability ?? [],
  liveIn: profile.liveIn ?? false,
  wageMin: formatAmount(profile.wageMin),
  wageMax: formatAmount(profile.wageMax),
  experienceYears: profile.experienceYears ?? 0,
  bio: profile.bio ?? '',
  isAvailable: profile.isAvailable ?? true,
});

const buildFamilyValues = (profile) => ({ householdSize: profile.householdSize ?? 1 });

/** Returns the editor's initial values for the user `me`, who may have no profile yet. */
export const buildProfileValues = (me) => {
  const profile = me.profile ?? {};
  return {
    photoChange: null,
    displayName: profile.displayName ?? '',
    areaName: profile.areaName ?? null,
    lat: profile.lat ?? null,
    lng: profile.lng ?? null,
    ...(me.role === 'helper' ? buildHelperValues(profile) : buildFamilyValues(profile)),
  };
};

/** Converts the editor's valid `values` to the body of `PUT /me/profile`. */
export const buildProfileBody = (role, values) =>
  role === 'helper'
    ? {
        ...values,
        wageMin: parseWholeNumber(values.wageMin),
        wageMax: parseWholeNumber(values.wageMax),
      }
    : values;
