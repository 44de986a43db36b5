import { useFormatters } from '../../hooks/use-formatters';
import Text from '../ui/text';

/** The amount is bold. The words around it differ by language, so they come from one sentence. */
const MonthlyWage = ({ min, max }) => {
  const { formatMonthlyWage, formatNumberRange } = useFormatters();
  const amount = formatNumberRange(min, max);
  const [prefix, suffix] = formatMonthlyWage(min, max).split(amount);

  return (
    <Text variant="secondary">
      {prefix}
      <Text variant="body" weight="semibold">
        {amount}
      </Text>
      {suffix}
    </Text>
  );
};

export default MonthlyWage;
