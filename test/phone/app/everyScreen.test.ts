import { screen, waitFor, within } from '@testing-library/react-native';
import { SCREENS } from '../../../app/src/navigation/screens';
import { storeCopy, storeSignIn, tasks } from '../support/account';
import { launch } from '../support/phone';

const EXAMPLES = {
  taskId: tasks[1].id,
  personId: 'maya',
  groupId: 'launch',
  kidId: 'leo',
  page: 'notices',
};

const isStrayText = node =>
  typeof node.type === 'string' &&
  node.type !== 'Text' &&
  node.children.some(child => typeof child === 'string');

test.each(Object.entries(SCREENS.user))(
  '%s opens from its link',
  async (_, { path, component }) => {
    await storeCopy();
    await storeSignIn();
    launch({ link: `overto://${path.replace(/:(\w+)/, (__, name) => EXAMPLES[name])}` });

    await waitFor(() =>
      within(screen.UNSAFE_getAllByType(component).at(-1)).getAllByRole('heading'),
    );
    // A browser shows text that is outside a <Text>, and a phone doesn't.
    expect(screen.UNSAFE_root.findAll(isStrayText).map(node => node.children.join())).toEqual([]);
  },
);
