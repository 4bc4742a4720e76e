export const siteSettings = {
  "start": {
    "action": "Start",
    "job": "Start {{name}}",
    "done": "{{name}} is running"
  },
  "stop": {
    "action": "Stop",
    "job": "Stop {{name}}",
    "question": "Stop {{name}}?",
    "message": "Visitors get the panel’s “site stopped” page until it is started again.",
    "done": "{{name}} is stopped"
  },
  "domains": {
    "title": "Domains",
    "hint": "One or more. A whole URL, *.wildcard or :port is fine.",
    "count_one": "{{count}} domain",
    "count_other": "{{count}} domains",
    "empty": "No domains",
    "emptyHint": "Add one so that visitors can reach this site.",
    "port": "Port {{port}}",
    "covered": "In the certificate",
    "uncovered": "Not in the certificate",
    "last": "A site keeps its last domain",
    "add": "Add domains",
    "addJob": "Add {{domain}} to {{name}}",
    "taken": "{{domain}} already belongs to the site {{site}}.",
    "alreadyThere": "The site already has every domain in this list.",
    "notAdded": "The panel did not add {{domains}}.",
    "removeJob": "Remove {{domain}} from {{name}}",
    "removeQuestion": "Remove {{domain}}?",
    "removeMessage": "Visitors to this domain no longer reach the site {{name}}.",
    "removed": "Removed {{domain}}"
  },
  "php": {
    "title": "PHP version",
    "change": "Change PHP",
    "static": "Static",
    "custom": "Custom PHP",
    "hint": "The versions installed on this server",
    "unlisted": "The PHP versions could not be loaded.",
    "notInstalled": "{{php}} is not installed on this server.",
    "job": "Set {{name}} to {{value}}",
    "done": "{{name}} is set to {{value}}",
    "question": "Turn PHP off for {{name}}?",
    "message": "Its PHP pages stop working, and anyone can download their source, with any passwords in it.",
    "action": "Turn off"
  },
  "documents": {
    "title": "Default document",
    "about": "For a folder, the first of these that exists is served.",
    "another": "Another file name",
    "add": "Add to the list",
    "moveUp": "Move {{name}} up",
    "remove": "Remove {{name}}",
    "job": "Set the default documents of {{name}}",
    "done": "Saved the default documents of {{name}}"
  },
  "rewrite": {
    "title": "Rewrite rules",
    "lines_one": "{{count}} line",
    "lines_other": "{{count}} lines"
  },
  "config": {
    "title": "Web server config",
    "about": "Tested before it takes effect"
  },
  "ssl": {
    "title": "SSL",
    "heading": "SSL certificate",
    "none": "No certificate",
    "plainOnly": "{{name}} has no certificate, so it is served over http only.",
    "viewOnly": "Certificates are issued and renewed in the panel, under this site’s SSL settings.",
    "issuer": "Issuer",
    "names": "Names",
    "validUntil": "Valid until {{date}}",
    "daysLeft_one": "{{count}} day left",
    "daysLeft_other": "{{count}} days left",
    "endsIn_one": "Certificate ends in {{count}} day",
    "endsIn_other": "Certificate ends in {{count}} days",
    "endsNow": "Certificate ends within a day",
    "ended": "Certificate has ended",
    "uncovered": "Not in the certificate: {{domains}}"
  },
  "note": {
    "job": "Set the note of {{name}}",
    "done": "Saved the note of {{name}}"
  },
  "expiry": {
    "title": "Expiry",
    "never": "Never expires",
    "future": "Expires {{date}}",
    "past": "Expired {{date}}",
    "lastDay": "Last day",
    "hint": "The panel stops the site after this day.",
    "keepsStopping": "The panel keeps stopping this site until its expiry is changed.",
    "job": "Set the expiry of {{name}}",
    "done": "Saved the expiry of {{name}}",
    "question": "Let {{name}} expire?",
    "message": "{{value}} is not in the future, so the panel will soon take the site off the air.",
    "action": "Let it expire"
  },
  "proxies": {
    "title": "Reverse proxies",
    "empty": "No reverse proxies",
    "emptyHint": "A proxy hands this site’s requests, or those under one path, to another program.",
    "wholeSite": "Whole site",
    "paused": "paused",
    "new": "Add proxy",
    "target": "Target URL",
    "targetHint": "Such as http://127.0.0.1:3000, or just the port",
    "path": "Path",
    "pathHint": "/ is the whole site. Under /api, /api/users reaches the target as /users.",
    "sentHost": "Host header",
    "sentHostHint": "$host passes on the visitor’s domain",
    "needsRunning": "Start the site first: the web server cannot test a proxy of a stopped site.",
    "pathTaken": "There is already a proxy on {{path}}.",
    "removeNamed": "Remove the proxy on {{path}}",
    "phpHint": "Set before the proxy goes. With Static, anyone can download the source of .php files.",
    "phpUnconfirmed": "The proxy was kept, because PHP could not be confirmed to be on again.",
    "add": {
      "job": "Proxy {{path}} of {{name}} to {{target}}",
      "question": "Proxy all of {{name}}?",
      "message": "Every request goes to {{target}}. The site’s own pages go off the air, and its PHP is turned off.",
      "action": "Proxy the site",
      "done": "Requests to {{path}} now go to {{target}}"
    },
    "remove": {
      "job": "Remove the proxy on {{path}} of {{name}}",
      "question": "Remove the proxy on {{path}}?",
      "message": "These requests no longer reach {{target}}, and are served from the files of {{name}}.",
      "action": "Remove",
      "done": "Removed the proxy on {{path}}"
    }
  }
};
