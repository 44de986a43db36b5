import { formatNumber } from './number';
import { convertToHours } from './schedule';

// The weights of the server's formula. They only scale the bars; the app computes no score.
const MAX_POINTS = { services: 35, schedule: 25, budget: 25, distance: 15 };

const describeServices = ({ matchedServices, missingServices }, t) =>
  t('profile.match.serviceCount', {
    matchedCount: matchedServices.length,
    requestedCount: matchedServices.length + missingServices.length,
  });

const describeSchedule = ({ coveredMinutes, requestedMinutes }, t) => {
  const count = convertToHours(requestedMinutes);
  return coveredMinutes === requestedMinutes
    ? t('profile.match.allHours', { count })
    : t('profile.match.someHours', { count, coveredHours: convertToHours(coveredMinutes) });
};

const describeBudget = ({ budgetGap }, viewerRole, t) => {
  const amount = formatNumber(Math.abs(budgetGap));
  if (budgetGap > 0) return t(`profile.match.wageAboveBudget.${viewerRole}`, { amount });
  if (budgetGap < 0) return t(`profile.match.wageBelowBudget.${viewerRole}`, { amount });
  return t(`profile.match.wageWithinBudget.${viewerRole}`);
};

/** Returns the four parts of the score as `{ name, fraction, description }`. */
export const buildMatchParts = (
  { scoreBreakdown, distanceKm },
  { viewerRole, t, formatDistance },
) => {
  const descriptions = {
    services: describeServices(scoreBreakdown, t),
    schedule: describeSchedule(scoreBreakdown, t),
    budget: describeBudget(scoreBreakdown, viewerRole, t),
    distance: formatDistance(distanceKm),
  };
  return Object.entries(MAX_POINTS).map(([name, maxPoints]) => ({
    name,
    fraction: scoreBreakdown[name] / maxPoints,
    description: descriptions[name],
  }));
};
