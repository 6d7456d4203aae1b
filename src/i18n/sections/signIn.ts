import { defineSection } from '../defineSection';

export const signIn = defineSection({
  en: {
    title: 'Sign in',
    appName: 'ClearHerd',
    otherAppName: '清牧',
    tagline: 'Livestock collection and safe disposal',
    username: 'Username',
    password: 'Password',
    forgotPassword: 'Forgot your password? Ask your county office.',
    choosePassword: 'Choose your password',
    choosePasswordDetail:
      'The password you were given for {{username}} works only once. Choose one of at least 8 characters that only you know.',
    savePassword: 'Save and sign in',
    useOtherAccount: 'Use another account',
    sessionExpired: 'Your session has ended',
    sessionExpiredDetail: 'Sign in again. Any unsent work is kept and will be sent.',
    restored: 'The server was restored from a backup',
    restoredDetail: 'Sign in again. Unsent work is kept, and this phone will list anything that the server lost.',
  },
  zh: {
    title: '登录',
    appName: '清牧',
    otherAppName: 'ClearHerd',
    tagline: '病死畜禽收集与无害化处理',
    username: '账号',
    password: '密码',
    forgotPassword: '忘记密码？请联系县级主管部门。',
    choosePassword: '设置您的密码',
    choosePasswordDetail: '账号 {{username}} 的初始密码只能使用一次。请设置只有您知道的新密码，至少 8 位。',
    savePassword: '保存并登录',
    useOtherAccount: '使用其他账号',
    sessionExpired: '登录已失效',
    sessionExpiredDetail: '请重新登录。未发送的内容已保留，登录后会自动发送。',
    restored: '服务器已从备份恢复',
    restoredDetail: '请重新登录。未发送的内容已保留，本机会列出服务器丢失的内容。',
  },
});
