import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { Fragment } from 'react';

// The stack's routing without its transitions, whose timers would update state outside act().
const TestNavigator = (props) => {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);

  return (
    <NavigationContent>
      {state.routes.map(({ key }) => (
        <Fragment key={key}>{descriptors[key].render()}</Fragment>
      ))}
    </NavigationContent>
  );
};

export const createTestNavigator = createNavigatorFactory(TestNavigator);
