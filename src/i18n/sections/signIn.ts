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
    sessionExpired: '登录已失效',
    sessionExpiredDetail: '请重新登录。未发送的内容已保留，登录后会自动发送。',
    restored: '服务器已从备份恢复',
    restoredDetail: '请重新登录。未发送的内容已保留，本机会列出服务器丢失的内容。',
  },
});
