import type { databases as english } from '../en/databases';
import type { Translation } from '../translation';

export const databases: Translation<typeof english> = {
  gone: '此服务器上已没有 {{name}}',
  rules: {
    name: '最多 64 个字符，只能使用 a–z、0–9、_ 和 -，且不能以 - 开头。',
    reserved: '这是 MySQL 或面板的保留名称，请换一个。',
    passwordCharacters: '只能使用字母、数字和 @ . ? ~ ! # $ % ^ * ( ) _ -，其他字符会被面板拒绝或改写。',
    passwordLength: '长度须为 8 到 64 个字符。',
    accessEmpty: '请输入 localhost、一个或多个 IP 地址，或用 % 表示所有人。',
    host: '“{{host}}”不是 localhost、IP 地址、192.0.2.% 这样的网段或 %。',
  },
  password: {
    doesNothing:
      '此版本的面板无法修改 {{engine}} 的密码：它会提示成功，但旧密码依然有效。请升级面板，或在终端中执行 ALTER USER。',
    missesHosts:
      '用户名与数据库名不同时，此版本的面板只会修改部分主机的密码，其余主机可能变成空密码。请升级面板，或在终端中执行 ALTER USER。',
    remoteOnOldPanel:
      '在较新的 MySQL 和 MariaDB 上，此版本的面板会提示成功却不修改密码，而远程服务器的版本无法读取。请升级面板，或在该服务器上执行 ALTER USER。',
  },
};
