import type { databaseJobs as english } from '../en/databaseJobs';
import type { Translation } from '../translation';

export const databaseJobs: Translation<typeof english> = {
  steps: {
    dumping: '正在备份数据库',
    checking: '正在检查文件和剩余空间',
    loading: '正在载入文件',
    swapping: '正在切换',
    saving: '正在保存安全副本',
    emptying: '正在清空数据库',
    rollingBack: '正在恢复原有数据',
  },
  plan: {
    inPlace: '此 MySQL 账号无法另建数据库用于载入，因此完成之前网站将无法访问。',
    patch: '此文件将直接在线上数据库中执行。如果某条语句失败，之前的语句仍然生效，直到撤销为止。',
  },
  adaptations: {
    database: '数据库名 {{from}} 改为 {{to}}',
    definer: '定义者 {{from}} 改为 {{to}}',
    collation: '排序规则 {{from}} 改为 {{to}}',
    mode: '忽略 SQL 模式 {{from}}',
    setting: '忽略服务器级的 {{from}}',
    function: '为兼容二进制日志，函数 {{from}} 标记为 READS SQL DATA',
    security: '函数 {{from}} 改为以数据库用户而非调用者的身份运行',
    generated: '重新计算 {{from}} 的生成列',
  },
  lists: {
    replicas: '已连接以下从库：{{names}}。只复制部分数据库或表的从库可能在切换时中断。',
    omitted: '此 MySQL 账号无权读取，因此未备份：{{names}}',
    removedTables: '已移除的表：{{names}}',
    keptTables: '已保留的表：{{names}}',
    keptTriggers: '文件中没有触发器，因此保留了：{{names}}',
    droppedTriggers: '以下触发器不在文件中，且其所用的表已被替换，因此已移除：{{names}}',
    skippedObjects: '因缺少所需的表或权限，MySQL 拒绝创建或替换：{{names}}',
  },
  result: {
    ranInPart: '文件只执行了一部分。',
    setAside:
      '安全副本未能保存，原有的表已保留在 MySQL 数据库 {{name}} 中。如果是磁盘已满，请释放空间后备份一次，届时会一并保存该副本。',
  },
  errors: {
    databaseGone: '面板中已没有此数据库或其所在的服务器。',
    mysqlUnreachable: '无法连接 MySQL，请检查它是否在运行。{{reason}}',
    mysqlDenied: 'MySQL 拒绝了面板保存的账号。请在面板中更正密码。{{reason}}',
    mysqlLacksDatabase: '面板中有此数据库，但 MySQL 中不存在。',
    mysqlFailed: 'MySQL 报错：{{reason}}',
    dumpFailed: '导出不完整，因此未保留。{{reason}}',
    unreadableTables: 'MySQL 无法读取以下表，它们可能已损坏：{{names}}。',
    safetyCopyFailed: '无法创建安全副本。{{cause}}',
    rollbackFailed: '载入文件失败，恢复原有数据也失败了。原有数据在安全副本中。{{cause}}',
    lowSpace: '{{path}} 所在的磁盘快满了，因此已停止。',
    replica: '此 MySQL 服务器是从库或处于只读状态。请在主库上恢复。',
    referencedElsewhere: '其他数据库的表有外键指向此数据库：{{names}}。请先移除这些外键。',
    tablesBusy: '有长事务、查询或备份正在使用这些表，继续等待会使网站卡住。请等它结束后重试。',
    keptTableKey:
      '表 {{table}} 的外键与文件中的表不匹配，因此无法保留。请移除该外键，或选择移除文件中没有的表。{{reason}}',
    lacksRights: '此 MySQL 账号无权创建或替换：{{names}}。请使用有 SUPER 权限的账号。',
    noDatabaseUser: '此数据库没有 MySQL 用户，文件中的视图、触发器和存储过程无法运行。请先为它添加用户。',
    noScratch: 'MySQL 不允许另建数据库用于载入。',
    fileChanged: '文件在读取之后已有改动。请重新选择。',
    fileEmpty: '文件中没有 SQL。',
    fileDamaged: '文件已损坏或不完整，无法解压。',
    fileEncrypted: '此 zip 有密码。请先在“文件”中解压，再导入其中的 SQL 文件。',
    fileIncomplete: '导出文件缺少最后一行，可能不完整。',
    partialBackup:
      '此备份似乎只包含部分表，恢复它会移除其他表，例如 {{names}}。如需保留这些表，请改为导入该备份文件。',
    fileCut: '文件不完整：第 {{line}} 行语句中的引号或注释没有闭合。',
    notSql: '这不是 SQL 文件：第 {{line}} 行不是语句的开头。',
    severalFiles: '此压缩包中有多个 SQL 文件：{{names}}。请先在“文件”中解压，再导入其中一个。',
    severalDatabases: '此文件包含多个数据库：{{names}}。请单独导出所需的那一个。',
    reachesElsewhere: '第 {{line}} 行的语句用到了另一个数据库 {{name}}。文件只能使用要导入的数据库。',
    mayReachElsewhere:
      '第 {{line}} 行的语句用到了动态 SQL、无权查看的存储过程或文件，而此 MySQL 账号无法将其限制在一个数据库内。请在面板中改用此 MySQL 服务器的管理员账号。',
    oldClient: 'MySQL 5.5 客户端会把 {{name}} 中的反斜杠当作命令。请从文件中移除它，或升级 MySQL。',
    statementFailed: '第 {{line}} 行的语句失败：{{reason}}\n{{statement}}',
    statementTooLarge:
      '第 {{line}} 行的语句有 {{sizeBytes}}，而此服务器最多接受 {{limitBytes}}。请在 MySQL 配置中调大 max_allowed_packet。',
  },
};
