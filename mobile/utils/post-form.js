import { getToday } from './calendar';
import { formatNumber, parseWholeNumber } from './number';
import { expandGroups } from './schedule';

export const buildNewPostValues = ({ areaName, lat, lng }) => ({
  services: [],
  schedule: expandGroups([{ days: [1, 2, 3, 4, 5], start: '08:00', end: '17:00' }]),
  liveIn: false,
  budgetMin: '',
  budgetMax: '',
  areaName,
  lat,
  lng,
  startDate: getToday(),
  notes: '',
});

export const buildPostValues = (post) => ({
  services: post.services,
  schedule: post.schedule,
  liveIn: post.liveIn,
  budgetMin: formatNumber(post.budgetMin),
  budgetMax: formatNumber(post.budgetMax),
  areaName: post.areaName,
  lat: post.lat,
  lng: post.lng,
  startDate: post.startDate,
  notes: post.notes,
});

export const buildPostBody = (values) => ({
  ...values,
  budgetMin: parseWholeNumber(values.budgetMin),
  budgetMax: parseWholeNumber(values.budgetMax),
});
