import type { siteSettings as english } from '../en/siteSettings';
import type { Translation } from '../translation';

export const siteSettings: Translation<typeof english> = {
  "start": {
    "action": "启动",
    "job": "启动 {{name}}",
    "done": "{{name}} 已启动"
  },
  "stop": {
    "action": "停止",
    "job": "停止 {{name}}",
    "question": "停止 {{name}}？",
    "message": "再次启动前，访客只能看到面板的“网站已停止”页面。",
    "done": "{{name}} 已停止"
  },
  "domains": {
    "title": "域名",
    "hint": "可填多个，支持完整网址、*.泛域名和 :端口。",
    "count_other": "{{count}} 个域名",
    "empty": "没有域名",
    "emptyHint": "添加域名后，访客才能访问该网站。",
    "port": "端口 {{port}}",
    "covered": "证书已包含",
    "uncovered": "证书未包含",
    "last": "最后一个域名不能删除",
    "add": "添加域名",
    "addJob": "为 {{name}} 添加 {{domain}}",
    "taken": "{{domain}} 已被网站 {{site}} 绑定。",
    "alreadyThere": "该网站已绑定这些域名。",
    "notAdded": "面板没有添加 {{domains}}。",
    "removeJob": "从 {{name}} 移除 {{domain}}",
    "removeQuestion": "移除 {{domain}}？",
    "removeMessage": "访客将无法再通过该域名访问网站 {{name}}。",
    "removed": "已移除 {{domain}}"
  },
  "php": {
    "title": "PHP 版本",
    "change": "切换 PHP",
    "static": "纯静态",
    "custom": "自定义 PHP",
    "hint": "该服务器上已安装的版本",
    "unlisted": "无法加载 PHP 版本。",
    "notInstalled": "该服务器未安装 {{php}}。",
    "job": "将 {{name}} 切换为 {{value}}",
    "done": "{{name}} 已切换为 {{value}}",
    "question": "关闭 {{name}} 的 PHP？",
    "message": "PHP 页面将无法运行，任何人都能下载其源码，包括其中的密码。",
    "action": "关闭 PHP"
  },
  "documents": {
    "title": "默认文档",
    "about": "访问目录时，按顺序返回第一个存在的文件。",
    "another": "其他文件名",
    "add": "加入列表",
    "moveUp": "上移 {{name}}",
    "remove": "移除 {{name}}",
    "job": "设置 {{name}} 的默认文档",
    "done": "已保存 {{name}} 的默认文档"
  },
  "rewrite": {
    "title": "伪静态",
    "lines_other": "{{count}} 行"
  },
  "config": {
    "title": "配置文件",
    "about": "通过检测后才会生效"
  },
  "ssl": {
    "title": "SSL",
    "heading": "SSL 证书",
    "none": "未部署证书",
    "plainOnly": "{{name}} 未部署证书，只能通过 http 访问。",
    "viewOnly": "申请和续签证书请前往面板中该网站的 SSL 设置。",
    "issuer": "颁发机构",
    "names": "认证域名",
    "validUntil": "有效期至 {{date}}",
    "daysLeft_other": "剩余 {{count}} 天",
    "endsIn_other": "证书 {{count}} 天后到期",
    "endsNow": "证书一天内到期",
    "ended": "证书已过期",
    "uncovered": "证书未包含：{{domains}}"
  },
  "note": {
    "job": "修改 {{name}} 的备注",
    "done": "已保存 {{name}} 的备注"
  },
  "expiry": {
    "title": "到期时间",
    "never": "永久",
    "future": "{{date}} 到期",
    "past": "已于 {{date}} 到期",
    "lastDay": "到期日",
    "hint": "过了这一天，面板会自动停止该网站。",
    "keepsStopping": "修改到期时间前，面板会反复停止该网站。",
    "job": "设置 {{name}} 的到期时间",
    "done": "已保存 {{name}} 的到期时间",
    "question": "让 {{name}} 到期？",
    "message": "{{value}} 不是未来的日期，面板很快就会停止该网站。",
    "action": "确认到期"
  },
  "proxies": {
    "title": "反向代理",
    "empty": "没有反向代理",
    "emptyHint": "反向代理可以把整个网站或某个目录的请求转给其他程序。",
    "wholeSite": "整个网站",
    "paused": "已暂停",
    "new": "添加反向代理",
    "target": "目标 URL",
    "targetHint": "例如 http://127.0.0.1:3000，也可只填端口",
    "path": "代理目录",
    "pathHint": "/ 表示整个网站。填 /api 时，/api/users 会以 /users 转发。",
    "sentHost": "发送域名",
    "sentHostHint": "$host 表示沿用访客请求的域名",
    "needsRunning": "请先启动网站：网站停止时，Web 服务器无法检测反向代理配置。",
    "pathTaken": "{{path}} 上已有反向代理。",
    "removeNamed": "删除 {{path}} 的反向代理",
    "phpHint": "会在删除代理前先行设置。选择纯静态时，任何人都能下载 .php 文件的源码。",
    "phpUnconfirmed": "无法确认 PHP 已重新启用，因此保留了反向代理。",
    "add": {
      "job": "将 {{name}} 的 {{path}} 代理到 {{target}}",
      "question": "代理整个 {{name}}？",
      "message": "所有请求都将转到 {{target}}。网站原有页面将无法访问，PHP 也会被关闭。",
      "action": "确认代理",
      "done": "{{path}} 的请求已转到 {{target}}"
    },
    "remove": {
      "job": "删除 {{name}} 上 {{path}} 的反向代理",
      "question": "删除 {{path}} 的反向代理？",
      "message": "这些请求不再转到 {{target}}，改由 {{name}} 自己的文件响应。",
      "action": "删除",
      "done": "已删除 {{path}} 的反向代理"
    }
  }
};
