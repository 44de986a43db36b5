import Card from '../../ui/card';
import Skeleton from '../../ui/skeleton';

const SectionSkeleton = () => (
  <Card>
    <Skeleton width="45%" height={20} />
    <Skeleton />
    <Skeleton />
    <Skeleton width="70%" />
  </Card>
);

export default SectionSkeleton;
