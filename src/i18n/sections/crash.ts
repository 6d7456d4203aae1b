import { defineSection } from '../defineSection';

export const crash = defineSection({
  en: {
    title: 'This screen stopped working',
    message: 'If it happens again, close ClearHerd and open it again. Do not uninstall the app.',
    safeTitle: 'Your unsent work is safe',
    safeMessage: 'Records, photos and drafts stay on this phone. What you saved is still sent when there is signal.',
    retry: 'Try again',
  },
  zh: {
    title: '页面出错了',
    message: '如再次出现，请关闭清牧后重新打开。请勿卸载应用。',
    safeTitle: '未上传的内容不会丢失',
    safeMessage: '记录、照片和草稿都保存在本机。已保存的内容在有信号时会继续上传。',
    retry: '重试',
  },
});
