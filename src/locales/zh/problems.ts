import type { problems as english } from '../en/problems';
import type { Translation } from '../translation';

export const problems: Translation<typeof english> = {
  'wrong-key': {
    title: '验证失败：API 密钥错误',
    advice: '请在面板的“设置 › API 接口”中重新复制密钥。每次重置后密钥都会改变。',
  },
  'not-whitelisted': {
    title: '此手机不在 IP 白名单中',
    advice: '面板已响应，但拒绝了此地址。请将其加入“设置 › API 接口 › IP 白名单”后重试。',
  },
  'locked-out': {
    title: '已被锁定，最长 1 小时',
    advice: '连续 20 次验证失败后，面板会封禁该地址 1 小时，即使密钥正确也无效。请等待、更换网络或重启面板。',
  },
  'basic-auth': {
    title: '验证失败：密钥错误或不在白名单中',
    advice:
      '面板的 BasicAuth 隐藏了具体原因。请在“设置 › API 接口”中检查密钥和 IP 白名单，无需 BasicAuth 密码。',
  },
  'api-off': {
    title: 'API 可能未开启，或地址有误',
    advice:
      '请在“设置 › API 接口”中开启 API 并核对端口。密钥错误，或白名单含有 1.2.3.0/24 这类条目时，部分面板也会如此响应。',
  },
  'access-denied': {
    title: '面板限制了访问来源',
    advice: '面板绑定了域名，或只允许特定 IP。请使用绑定的域名，或将此手机加入“设置 › 授权 IP”。',
  },
  'needs-https': {
    title: '此面板使用 https',
    advice: '该端口不响应 http，请将地址改为以 https 开头。',
  },
  'certificate-untrusted': {
    title: '此手机不信任该证书',
    advice: '多数面板使用自签名证书。信任之前请与服务器上的指纹核对。尚未发送任何签名请求。',
  },
  'certificate-changed': {
    title: '证书已变更',
    advice: '如果没有人更新过证书，连接可能正被拦截。尚未发送任何签名请求。',
  },
  'key-missing': {
    title: '请重新输入 API 密钥',
    advice: '此手机已没有该密钥（从备份恢复手机后会出现这种情况）。未发送任何请求。',
  },
  'panel-closed': {
    title: '面板已关闭',
    advice: '面板已在设置中被关闭，需要通过 SSH 重新开启。',
  },
  'panel-restarting': {
    title: '面板正在重启',
    advice: '服务器有响应，但面板没有。请稍后重试；若持续如此，请通过 SSH 执行“bt restart”。',
  },
  'not-a-panel': {
    title: '这不是面板',
    advice: '该地址上响应的是其他服务。请核对主机和端口，并确认当前 Wi-Fi 是否需要先登录。',
  },
  'not-tls': {
    title: '该端口未使用 https',
    advice: '请在面板设置中开启面板 SSL，或将地址改为以 http 开头。',
  },
  'dropped-on-http': {
    title: '服务器关闭了连接',
    advice: '使用 https 的面板会这样对待 http 请求；否则是连接中断，请重试。',
  },
  'name-not-found': {
    title: '找不到该主机名',
    advice: '请检查拼写，或改用服务器的 IP 地址。内网域名可能需要连接 VPN。',
  },
  'connection-refused': {
    title: '服务器拒绝连接',
    advice: '该端口没有服务在监听。请核对端口，并确认面板正在运行。',
  },
  unreachable: {
    title: '无法访问服务器',
    advice: '请检查此手机的网络、服务器是否运行，以及防火墙是否放行了面板端口。',
  },
  timeout: {
    title: '服务器响应超时',
    advice: '服务器可能已宕机或负载过高，也可能是防火墙拦截了面板端口。',
  },
  dropped: {
    title: '连接已中断',
    advice: '收到响应之前连接就已断开，请重试。',
  },
  localNetwork: '另请在此手机的“设置”中确认 Pilotlight 可以使用“本地网络”和“无线数据”。',
  deviceTime: '请检查设备时间。此手机的时间与服务器不一致。',
  address: '此手机的 IP 地址',
  certificate: {
    fingerprint: 'SHA-256 指纹',
    new: '新的 SHA-256 指纹',
    old: '此前信任的指纹',
    subject: '使用者',
    expires: '到期时间',
    trust: '信任此证书',
    needsBuild: '使用自签名证书的面板需要开发构建版本：Expo Go 无法固定证书。',
  },
  tryHttps: '尝试 https',
  tryHttp: '改用 http',
  details: '详情',
  offlineBanner: '无网络连接。当前显示已保存的数据，无法进行更改。',
  nearLockOut: {
    title: '可能被锁定，仍要重试？',
    message: '面板已连续拒绝 {{count}} 次请求，约 20 次后会封禁此地址 1 小时。请先修正密钥或白名单。',
  },
};
