import Page from '../common/Page.js';

const SignInScreen = () => <Page title="SignIn" />;

export default SignInScreen;
