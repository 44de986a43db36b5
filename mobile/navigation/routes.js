import TabNavigator from './tab-navigator';
import CodeScreen from '../screens/auth/code-screen';
import ConfirmAccountScreen from '../screens/auth/confirm-account-screen';
import LanguageScreen from '../screens/auth/language-screen';
import RoleScreen from '../screens/auth/role-screen';
import SignInScreen from '../screens/auth/sign-in-screen';
import ChatScreen from '../screens/chat/chat-screen';
import PostDetailScreen from '../screens/posts/post-detail-screen';
import PostEditorScreen from '../screens/posts/post-editor-screen';
import ProfileDetailScreen from '../screens/profile/profile-detail-screen';
import ProfileEditScreen from '../screens/profile/profile-edit-screen';
import ReviewScreen from '../screens/reviews/review-screen';
import UserReviewsScreen from '../screens/reviews/user-reviews-screen';
import HelpLinesScreen from '../screens/safety/help-lines-screen';
import ReportScreen from '../screens/safety/report-screen';
import SafetyScreen from '../screens/safety/safety-screen';
import SafetyTipScreen from '../screens/safety/safety-tip-screen';
import BlockedUsersScreen from '../screens/settings/blocked-users-screen';
import DeleteAccountScreen from '../screens/settings/delete-account-screen';
import PrivacyScreen from '../screens/settings/privacy-screen';
import SettingsScreen from '../screens/settings/settings-screen';
import AccountLoadingScreen from '../screens/system/account-loading-screen';
import SessionExpiredScreen from '../screens/system/session-expired-screen';
import SuspendedScreen from '../screens/system/suspended-screen';
import VerificationScreen from '../screens/verification/verification-screen';

const PUBLIC_SAFETY_ROUTES = {
  SafetyTips: SafetyScreen,
  SafetyTip: SafetyTipScreen,
  HelpLines: HelpLinesScreen,
};

/** The stack's routes at each stage of `useNavigationStage`. A stage opens on its first route. */
export const ROUTES_BY_STAGE = {
  language: { Language: LanguageScreen },
  signIn: {
    SignIn: SignInScreen,
    Code: CodeScreen,
    ConfirmAccount: ConfirmAccountScreen,
    Language: LanguageScreen,
    ...PUBLIC_SAFETY_ROUTES,
  },
  expired: { SessionExpired: SessionExpiredScreen },
  suspended: { Suspended: SuspendedScreen, ...PUBLIC_SAFETY_ROUTES },
  role: { Role: RoleScreen },
  accountLoading: { AccountLoading: AccountLoadingScreen, ...PUBLIC_SAFETY_ROUTES },
  verification: { Verification: VerificationScreen },
  profile: { ProfileEdit: ProfileEditScreen },
  main: {
    Tabs: TabNavigator,
    Verification: VerificationScreen,
    ProfileEdit: ProfileEditScreen,
    ProfileDetail: ProfileDetailScreen,
    PostEditor: PostEditorScreen,
    PostDetail: PostDetailScreen,
    Chat: ChatScreen,
    Review: ReviewScreen,
    UserReviews: UserReviewsScreen,
    Report: ReportScreen,
    Settings: SettingsScreen,
    BlockedUsers: BlockedUsersScreen,
    Privacy: PrivacyScreen,
    DeleteAccount: DeleteAccountScreen,
    ...PUBLIC_SAFETY_ROUTES,
  },
};
