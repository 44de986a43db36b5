import { screen } from '@testing-library/react-native';

import StatusIcon from '../../../components/chat/status-icon';
import MessagePreview from '../../../components/connections/message-preview';
import StarRow from '../../../components/reviews/star-row';
import Card from '../../../components/ui/card';
import RatingSummary from '../../../components/ui/rating-summary';
import ScoreRing from '../../../components/ui/score-ring';
import { createConnection, createMessage } from '../../support/chat-factories';
import { renderScreen } from '../../support/render-screen';

const renderCard = (content, cardProps) =>
  renderScreen(() => <Card {...cardProps}>{content}</Card>);

describe.each([
  { label: '98% match', content: <ScoreRing score={98} /> },
  { label: '4.8 out of 5 stars. Reviews: 6', content: <RatingSummary average={4.8} count={6} /> },
  { label: '4 of 5 stars', content: <StarRow stars={4} /> },
  { label: 'Sent', content: <StatusIcon status="sent" /> },
  {
    label: 'Unread messages: 2',
    content: (
      <MessagePreview
        connection={createConnection({ unreadCount: 2 })}
        message={createMessage(1)}
      />
    ),
  },
])('$label', ({ label, content }) => {
  it('is a screen reader element in a static card', async () => {
    await renderCard(content);

    expect(screen.getByRole('img', { name: label })).toHaveProp('accessible', true);
  });

  it('is not a separate screen reader element in a pressable card', async () => {
    await renderCard(content, { onPress: jest.fn() });

    expect(screen.getByLabelText(label)).toHaveProp('accessible', false);
  });

  it('is excluded from view flattening in a pressable card', async () => {
    await renderCard(content, { onPress: jest.fn() });

    expect(screen.getByLabelText(label)).toHaveProp('collapsable', false);
  });
});
