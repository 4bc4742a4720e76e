import type { sites as english } from '../en/sites';
import type { Translation } from '../translation';
import { siteSettings } from './siteSettings';

export const sites: Translation<typeof english> = {
...siteSettings,
  "count_other": "{{count}} 个网站",
  "search": "搜索网站",
  "empty": "还没有网站",
  "emptyHint": "只需输入域名，根目录、数据库和 FTP 账号都会为你准备好。",
  "project": "{{type}} 项目 · 请在面板中管理",
  "gone": "该网站已不存在",
  "root": "根目录",
  "host": "主机：{{host}}",
  "none": "无",
  "noneLinked": "该网站没有关联项",
  "addOne": "暂无 · 点击添加",
  "added": "已添加 {{name}}",
  "andMore": "{{first}} 及另外 {{more}} 个",
  "filesOfSite": "该网站的文件",
  "openBrowser": "在浏览器中打开",
  "openTerminal": "在终端中打开",
  "onlyWildcards": "该网站只有泛域名，没有可打开的地址。",
  "status": {
    "running": "运行中",
    "stopped": "已停止"
  },
  "sections": {
    "serving": "访问",
    "data": "数据",
    "about": "其他"
  },
  "create": {
    "title": "添加站点",
    "job": "添加站点 {{name}}",
    "checking": "正在核对站点",
    "done": "站点已创建",
    "partly": "站点仅部分创建",
    "open": "进入站点"
  },
  "database": {
    "title": "数据库",
    "create": "创建数据库",
    "about": "MySQL，utf8mb4，仅限本机访问",
    "notInstalled": "该服务器未安装 MySQL",
    "name": "数据库名和用户名",
    "password": "数据库密码",
    "taken": "数据库 {{name}} 已存在，请换一个名称。",
    "missing": "面板没有创建数据库 {{name}}。",
    "add": "补建数据库",
    "job": "为 {{name}} 添加数据库 {{login}}"
  },
  "ftp": {
    "title": "FTP 账号",
    "create": "创建 FTP 账号",
    "about": "可访问网站根目录",
    "notInstalled": "该服务器未安装 Pure-FTPd",
    "name": "FTP 用户名",
    "password": "FTP 密码",
    "taken": "FTP 账号 {{name}} 已存在，请换一个名称。",
    "missing": "面板没有创建 FTP 账号 {{name}}。",
    "add": "补建 FTP 账号",
    "job": "为 {{name}} 添加 FTP 账号 {{login}}"
  },
  "remove": {
    "action": "删除站点",
    "job": "删除 {{name}}",
    "question": "删除 {{name}}？",
    "message": "网站将无法访问，其配置和日志会被删除，且无法撤销。",
    "files": "同时删除根目录",
    "database": "同时删除数据库",
    "ftp": "同时删除 FTP 账号",
    "checking": "正在检查…",
    "unchecked": "无法检查",
    "databaseMessage": "该数据库及其全部数据将随 {{name}} 一起删除。",
    "rootShared": "{{path}} 与 {{site}} 共用文件，不能删除。",
    "rootUnsafe": "面板无法安全删除 {{path}}，请在“文件”中处理。",
    "alsoLinked": "以下项目也关联了该网站，将会保留：{{names}}",
    "losingLogs": "{{names}} 的名称开头相同，其日志也会被面板删除。",
    "backingUp": "请等待该网站备份完成。",
    "changed": "网站的根目录、数据库或 FTP 账号已变化，未删除任何内容。请重新打开删除对话框。",
    "leftovers": "{{name}} 已删除，但面板没有删除 {{left}}。",
    "done": "已删除 {{name}}"
  },
  "backups": {
    "title": "网站备份",
    "count_other": "{{count}} 个备份",
    "newest": "最近一次：{{ago}}",
    "empty": "还没有备份",
    "emptyHint": "备份会把网站根目录打包保存在服务器上，不包含数据库。",
    "now": "立即备份",
    "schedule": "定时备份",
    "job": "备份 {{name}}",
    "done": "已备份 {{name}}",
    "notMade": "面板提示成功，但没有生成备份文件。请检查网站根目录和磁盘剩余空间。",
    "notOnServer": "文件不在本服务器上",
    "showInFiles": "在“文件”中显示",
    "deleteQuestion": "删除该备份？",
    "deleteMessage": "{{name}} 将从服务器上永久删除。"
  },
  "rules": {
    "noDomain": "请输入域名，例如 shop.example.com。",
    "tooManyDomains": "一次最多输入 {{most}} 个域名。",
    "domain": {
      "name": "“{{domain}}”不是有效的域名。",
      "singleLabel": "“{{domain}}”缺少后缀，例如 .com。",
      "port": "“{{domain}}”的端口必须是 1 到 65535 之间的数字。",
      "reservedPort": "“{{domain}}”的端口已保留给其他服务。使用 https 时无需填写端口。"
    },
    "onePortEach": "同一网站的 {{domain}} 只能绑定一个端口。",
    "onlyWildcards": "请再添加一个不含 * 的域名作为主域名。",
    "systemFolder": "不能把系统关键目录用作根目录。请使用独立目录，例如 /www/wwwroot 下的子目录。",
    "choosePhp": "请选择一个已安装的版本。",
    "noDocument": "请至少保留一个默认文档，例如 index.html。",
    "tooManyDocuments": "默认文档最多 {{most}} 个。",
    "document": "“{{name}}”不是 index.html 这样的普通文件名。",
    "date": "请选择日期。",
    "proxyTarget": "请输入不带查询参数的 http 或 https 地址，例如 http://127.0.0.1:3000。",
    "proxyPath": "路径只能包含字母、数字和 . _ -，例如 /api。",
    "proxyHost": "请输入域名，或用 $host 表示访客请求的域名。"
  }
};
