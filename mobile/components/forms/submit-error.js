import { useIsOnline } from '../../hooks/use-is-online';
import ErrorNotice from '../system/error-notice';

/** The failure of a form's request. Offline, the disabled button gives the reason instead. */
const SubmitError = ({ error }) => (useIsOnline() ? <ErrorNotice error={error} /> : null);

export default SubmitError;
