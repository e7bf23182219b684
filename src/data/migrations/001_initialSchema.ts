const RANDOM_ID = 'id TEXT PRIMARY KEY DEFAULT (lower(hex(randomblob(8))))';
const EMPLOYEE_ID = 'employeeId TEXT NOT NULL REFERENCES employees (id)';

/** Columns have the names of the domain types' fields, so rows need no mapping. */
export const INITIAL_SCHEMA = [
  `CREATE TABLE employees (
    ${RANDOM_ID},
    code TEXT NOT NULL COLLATE NOCASE UNIQUE,
    name TEXT NOT NULL,
    active INTEGER NOT NULL DEFAULT 1 CHECK (active IN (0, 1)),
    pinHash TEXT,
    pinSalt TEXT,
    qrToken TEXT UNIQUE,
    createdAt INTEGER NOT NULL,
    deletedAt INTEGER
  ) STRICT`,

  `CREATE TABLE faceTemplates (
    ${RANDOM_ID},
    ${EMPLOYEE_ID} UNIQUE,
    modelId TEXT NOT NULL,
    vectors BLOB NOT NULL,
    iv BLOB NOT NULL,
    consentAt INTEGER NOT NULL,
    enrolledAt INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    mode TEXT NOT NULL CHECK (mode IN ('kiosk', 'personal')),
    ownerEmployeeId TEXT REFERENCES employees (id),
    workplaceName TEXT NOT NULL,
    matchThreshold REAL NOT NULL,
    livenessLevel TEXT NOT NULL,
    theme TEXT NOT NULL,
    lastBackupAt INTEGER,
    CHECK ((mode = 'personal') = (ownerEmployeeId IS NOT NULL))
  ) STRICT`,

  `CREATE TABLE adminCredentials (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    pinHash TEXT NOT NULL,
    pinSalt TEXT NOT NULL,
    recoveryCodeHash TEXT,
    recoveryCodeSalt TEXT
  ) STRICT`,

  `CREATE TABLE lockouts (
    subject TEXT PRIMARY KEY,
    failureCount INTEGER NOT NULL,
    lockedUntil INTEGER
  ) STRICT`,

  `CREATE TABLE payRules (
    effectiveFrom TEXT PRIMARY KEY,
    roundUnitMin INTEGER NOT NULL,
    roundInDir TEXT NOT NULL,
    roundOutDir TEXT NOT NULL,
    breakRule TEXT NOT NULL,
    leaveDayHours REAL NOT NULL,
    dailyOvertimeThresholdMin INTEGER,
    weeklyOvertimeThresholdMin INTEGER,
    weekStartDay INTEGER NOT NULL CHECK (weekStartDay BETWEEN 1 AND 7)
  ) STRICT`,

  `CREATE TABLE punches (
    id INTEGER PRIMARY KEY,
    ${EMPLOYEE_ID},
    type TEXT NOT NULL CHECK (type IN ('in', 'out')),
    rawTime INTEGER NOT NULL,
    utcOffsetMin INTEGER NOT NULL,
    method TEXT NOT NULL,
    matchScore REAL,
    deviceMode TEXT NOT NULL,
    clockChange TEXT,
    editedReason TEXT,
    voidedAt INTEGER
  ) STRICT`,
  'CREATE INDEX punchesByEmployee ON punches (employeeId, rawTime)',
  'CREATE INDEX punchesByTime ON punches (rawTime)',
  'CREATE INDEX voidedPunches ON punches (employeeId, rawTime) WHERE voidedAt IS NOT NULL',

  `CREATE TABLE punchCorrections (
    id INTEGER PRIMARY KEY,
    punchId INTEGER NOT NULL REFERENCES punches (id),
    action TEXT NOT NULL CHECK (action IN ('add', 'edit', 'void')),
    oldType TEXT,
    oldRawTime INTEGER,
    oldUtcOffsetMin INTEGER,
    newType TEXT,
    newRawTime INTEGER,
    newUtcOffsetMin INTEGER,
    reason TEXT NOT NULL,
    correctedAt INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX punchCorrectionsByPunch ON punchCorrections (punchId)',

  `CREATE TABLE breakOverrides (
    id INTEGER PRIMARY KEY,
    ${EMPLOYEE_ID},
    date TEXT NOT NULL,
    oldBreakMin INTEGER NOT NULL,
    breakMin INTEGER CHECK (breakMin >= 0),
    reason TEXT NOT NULL,
    correctedAt INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX breakOverridesByEmployee ON breakOverrides (employeeId, date)',

  `CREATE TABLE dayChecks (
    ${EMPLOYEE_ID},
    date TEXT NOT NULL,
    punchSignature TEXT NOT NULL,
    checkedAt INTEGER NOT NULL,
    PRIMARY KEY (employeeId, date)
  ) STRICT`,

  `CREATE TABLE flagIndex (
    ${EMPLOYEE_ID},
    date TEXT NOT NULL,
    flag TEXT NOT NULL,
    activeAfter INTEGER,
    activeUntil INTEGER,
    PRIMARY KEY (employeeId, date, flag)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX flagIndexByDate ON flagIndex (date, employeeId)',

  `CREATE TABLE leaveGrants (
    ${RANDOM_ID},
    ${EMPLOYEE_ID},
    days REAL NOT NULL CHECK (days > 0),
    grantedOn TEXT NOT NULL,
    expiresOn TEXT NOT NULL CHECK (expiresOn >= grantedOn)
  ) STRICT`,
  'CREATE INDEX leaveGrantsByEmployee ON leaveGrants (employeeId)',

  `CREATE TABLE leaveTaken (
    ${RANDOM_ID},
    ${EMPLOYEE_ID},
    grantId TEXT NOT NULL REFERENCES leaveGrants (id),
    date TEXT NOT NULL,
    days REAL NOT NULL CHECK (days IN (0.5, 1)),
    UNIQUE (grantId, date)
  ) STRICT`,
  'CREATE INDEX leaveTakenByEmployee ON leaveTaken (employeeId, date, grantId, days)',

  `CREATE TABLE uiState (
    employeeId TEXT PRIMARY KEY REFERENCES employees (id) ON DELETE CASCADE,
    grantListExpanded INTEGER NOT NULL CHECK (grantListExpanded IN (0, 1))
  ) STRICT`,
];
