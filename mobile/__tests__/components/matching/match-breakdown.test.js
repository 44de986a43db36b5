import { screen } from '@testing-library/react-native';

import MatchBreakdown from '../../../components/matching/match-breakdown';
import { createMatch } from '../../support/profile-factories';
import { renderScreen } from '../../support/render-screen';

const renderBreakdown = (breakdown, viewerRole = 'family') =>
  renderScreen(() => <MatchBreakdown match={createMatch(breakdown)} viewerRole={viewerRole} />);

describe('MatchBreakdown', () => {
  it("shows the server's score", async () => {
    await renderBreakdown();

    expect(screen.getByRole('img', { name: '98% match' })).toBeOnTheScreen();
  });

  it.each(['2 of 2', 'All 45 hours', 'Within your budget', '3 km'])(
    'describes a full match with "%s"',
    async (expected) => {
      await renderBreakdown();

      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );

  it.each([
    ['Services', { services: 17.5 }, 50],
    ['Hours', { schedule: 20 }, 80],
    ['Wage', { budget: 0 }, 0],
    ['Distance', { distance: 13.5 }, 90],
  ])('fills the %s bar for %j to %i percent', async (name, breakdown, expected) => {
    await renderBreakdown(breakdown);

    expect(screen.getByRole('progressbar', { name })).toHaveAccessibilityValue({ now: expected });
  });

  it('does not round a missing minute up to all hours', async () => {
    await renderBreakdown({ coveredMinutes: 2699 });

    expect(screen.getByText('44.9 of 45 hours')).toBeOnTheScreen();
  });

  it.each([
    ['family', 1500, '1,500 birr over your budget'],
    ['family', -500, '500 birr under your budget'],
    ['helper', 1500, '1,500 birr less than you ask'],
    ['helper', -500, '500 birr more than you ask'],
    ['helper', 0, 'Pays what you ask'],
  ])('tells a %s about a budget gap of %i', async (viewerRole, budgetGap, expected) => {
    await renderBreakdown({ budgetGap }, viewerRole);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it.each([
    ['family', 'Does not offer: Cleaning, Laundry'],
    ['helper', 'Not in your profile: Cleaning, Laundry'],
  ])('names the missing services to a %s', async (viewerRole, expected) => {
    await renderBreakdown({ missingServices: ['cleaning', 'laundry'] }, viewerRole);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('explains the cap when live-in differs', async () => {
    await renderBreakdown({ isLiveInEqual: false });

    expect(screen.getByText(/at most 50%/)).toBeOnTheScreen();
  });

  it('mentions no cap when live-in is equal', async () => {
    await renderBreakdown();

    expect(screen.queryByText(/at most 50%/)).not.toBeOnTheScreen();
  });
});
