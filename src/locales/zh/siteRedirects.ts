import type { siteRedirects as english } from '../en/siteRedirects';
import type { Translation } from '../translation';

export const siteRedirects: Translation<typeof english> = {
  redirects: {
    title: '重定向',
    others: '页面和域名',
    empty: '没有页面或域名重定向',
    emptyHint: '重定向会把访客从旧地址转到新地址。',
    new: '添加重定向',
    from: '原地址',
    fromHint: '一个精确路径（如 /old），或该网站的某个域名',
    to: '目标地址',
    toHint: '该网站上的路径，或完整网址',
    permanent: '永久重定向',
    temporary: '临时重定向',
    permanentHint: '301：浏览器和搜索引擎会记住',
    temporaryHint: '302：浏览器每次都会重新请求',
    keepsPath: '保留路径',
    stopped: '网站已停止，启动后才能添加重定向。',
    taken: '{{from}} 已有重定向，请先将其删除。',
    loop: '这会造成循环重定向。',
    loopsWithSite: '网站程序自身会反向跳转，造成了循环重定向。请先在程序的设置中修改网站地址。',
    notApplied: '该网站的重定向均未生效，其中可能有无效规则。请将其删除后重新添加重定向。',
    removeNamed: '删除 {{from}} 的重定向',
    add: {
      job: '为 {{name}} 添加 {{from}} 的重定向',
      done: '已将 {{from}} 重定向到 {{to}}',
    },
    remove: {
      job: '删除 {{name}} 上 {{from}} 的重定向',
      question: '删除 {{from}} 的重定向？',
      message: '访客将不再被转到 {{to}}。',
      done: '已删除 {{from}} 的重定向',
    },
    rules: {
      source: '请输入以 / 开头的路径，或该网站的某个域名。',
      query: '请去掉 ? 及其后的内容，重定向只按路径匹配。',
      target: '请输入以 / 开头的路径，或 https://example.com/new 这样的网址。',
      domainTarget: '请去掉 ? 或 # 部分，访客请求的路径会附加在该地址之后。',
      length: '最多 {{most}} 个字符。',
    },
  },
  www: {
    title: '是否带 www',
    labels: { both: '两者均可', bare: '不带 www', www: '带 www' },
    choices: {
      both: '{{bare}} 和 {{www}} 之间不跳转',
      bare: '{{www}} → {{bare}}',
      www: '{{bare}} → {{www}}',
    },
    adds: '将为该网站添加 {{domain}}，该域名还需要 DNS 解析。',
    losesHttps: '证书未包含 {{domain}}，访客将被转到不加密的 http。',
    unbound: '请先在“域名”中添加 {{domain}}，并确认可以访问。',
    job: '设置 {{name}} 的 www 重定向',
    done: {
      both: '已删除 {{name}} 的 www 重定向',
      bare: '已将 {{www}} 重定向到 {{bare}}',
      www: '已将 {{bare}} 重定向到 {{www}}',
    },
  },
};
