import type { help as english } from '../en/help';
import type { Translation } from '../translation';

export const help: Translation<typeof english> = {
  title: '如何连接',
  steps: '在面板中',
  api: {
    title: '开启 API',
    advice: '打开“设置 › API 接口”，开启后复制 32 位密钥。',
  },
  whitelist: {
    title: '将此手机加入白名单',
    advice: '在同一对话框中添加此手机的公网 IP。“测试连接”会显示面板看到的地址。',
  },
  fingerprint: {
    title: '核对证书',
    advice: '信任自签名证书之前，请将其指纹与以下命令在服务器上的输出核对。',
  },
  command: '命令',
  changing: '此手机的地址经常变化时',
  vpn: {
    title: '使用固定地址的 VPN',
    advice: '最安全的做法。只需将这一个地址加入白名单，在任何网络下都可使用。',
  },
  range: {
    title: '使用地址段',
    advice:
      '请完整写出起止地址，如 198.51.100.1-198.51.100.254。不要使用 /24 或 198.51.100.*，多数版本的白名单会因此失效。',
  },
  anyone: {
    title: '任意地址：*',
    advice:
      '此时仅凭密钥即可在任何地方获得 root 权限，通过 http 被截获的请求同样如此。请仅在 https 下使用，若此手机丢失，请立即重置密钥。',
  },
};
