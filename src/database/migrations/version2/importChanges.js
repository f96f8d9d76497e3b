export const importChanges = [
  // What a name in a file is imported as. In the scope "types", name is an assessment's name and
  // unit on two lines. In "stat ID" it is a former name of that stat, and in any other a column's
  // header. target is an id or a column target; one that no longer exists is ignored.
  `CREATE TABLE ImportAlias (
    scope TEXT NOT NULL,
    name TEXT NOT NULL,
    target ANY NOT NULL,
    PRIMARY KEY (scope, name)
  ) STRICT, WITHOUT ROWID`,

  // Former names are kept, so that a file from before a rename still matches.
  `CREATE TRIGGER KeepFormerPlayerName AFTER UPDATE OF name ON Player
    WHEN OLD.name <> NEW.name BEGIN
      INSERT INTO PlayerAlias (sourceId, nameKey, playerId) VALUES ('', OLD.name, OLD.id)
        ON CONFLICT DO UPDATE SET playerId = OLD.id;
    END`,
  `CREATE TRIGGER KeepFormerStatName AFTER UPDATE OF name ON StatDef
    WHEN OLD.name <> NEW.name AND OLD.key GLOB 'custom.*' BEGIN
      INSERT INTO ImportAlias (scope, name, target) VALUES ('stat ' || OLD.id, OLD.name, OLD.id)
        ON CONFLICT DO NOTHING;
    END`,
  `CREATE TRIGGER KeepFormerTypeName AFTER UPDATE OF name ON AssessmentType
    WHEN OLD.name <> NEW.name AND OLD.isCustom BEGIN
      INSERT INTO ImportAlias (scope, name, target)
        VALUES ('types', OLD.name || char(10) || OLD.unit, OLD.id)
        ON CONFLICT DO UPDATE SET target = OLD.id;
    END`,

  // The statements that reverse the last import; see importUndo.js. No backup holds this table. A
  // restore replays this migration and so empties it, as any later migration must.
  'DROP TABLE IF EXISTS ImportUndo',
  'CREATE TABLE ImportUndo (id INTEGER PRIMARY KEY, sql TEXT, json TEXT NOT NULL) STRICT',
];
