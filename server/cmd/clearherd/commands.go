package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/spf13/pflag"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
	"clearherd/server/internal/importer"
	"clearherd/server/internal/restore"
)

const usage = `usage:
  clearherd
  clearherd import FILE.xlsx [--dry-run] [--passwords FILE.csv]
  clearherd export-workbook FILE.xlsx [--language en|zh]
  clearherd finish-restore`

// runCommand runs one of the administrator's commands, which need only DATABASE_URL.
func runCommand(ctx context.Context, logger *slog.Logger, name string, args []string) error {
	switch {
	case name == "import":
		return importWorkbook(ctx, args)
	case name == "export-workbook":
		return exportWorkbook(ctx, args)
	case name == "finish-restore" && len(args) == 0:
		return finishRestore(ctx, logger)
	default:
		return fmt.Errorf("unknown command %q\n%s", name, usage)
	}
}

// openDatabase migrates the database, which may be empty or a backup of an earlier release.
func openDatabase(ctx context.Context) (*pgxpool.Pool, error) {
	settings, err := env.ParseAs[struct {
		DatabaseURL string `env:"DATABASE_URL,notEmpty"`
	}]()
	if err != nil {
		return nil, err
	}
	return database.Open(ctx, settings.DatabaseURL)
}

// parseArguments parses args into flags, and returns the one path among them.
func parseArguments(flags *pflag.FlagSet, args []string) (path string, err error) {
	if err := flags.Parse(args); err != nil {
		return "", fmt.Errorf("%w\n%s", err, usage)
	}
	if flags.NArg() != 1 {
		return "", fmt.Errorf("%s takes one file\n%s", flags.Name(), usage)
	}
	return flags.Arg(0), nil
}

func finishRestore(ctx context.Context, logger *slog.Logger) error {
	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	epoch, err := restore.Finish(ctx, pool, time.Now())
	if err != nil {
		return err
	}
	logger.Info("restore finished", "epoch", epoch)
	return nil
}

func importWorkbook(ctx context.Context, args []string) error {
	var options importer.Options
	flags := pflag.NewFlagSet("import", pflag.ContinueOnError)
	flags.BoolVar(&options.IsDryRun, "dry-run", false, "print what would change, and change nothing")
	flags.StringVar(&options.PasswordPath, "passwords", "", "a new file for the first passwords of new users")
	path, err := parseArguments(flags, args)
	if err != nil {
		return err
	}
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()
	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()

	result, err := importer.Import(ctx, pool, file, options)
	for _, notice := range result.Notices {
		fmt.Println(notice)
	}
	if err != nil {
		return err
	}
	printChanges(result, options.IsDryRun)
	return nil
}

func printChanges(result importer.Result, isDryRun bool) {
	for _, sheet := range result.Sheets {
		fmt.Printf("%s: %d added, %d updated, %d unchanged\n", sheet.Name, sheet.AddedCount, sheet.UpdatedCount, sheet.UnchangedCount)
		if isDryRun {
			for _, change := range sheet.Changes {
				fmt.Println("  " + change)
			}
		}
	}
	if isDryRun {
		fmt.Println("This was a dry run, and nothing was stored.")
	}
}

func exportWorkbook(ctx context.Context, args []string) error {
	flags := pflag.NewFlagSet("export-workbook", pflag.ContinueOnError)
	language := flags.String("language", string(api.LanguageEn), "the language of the headings, en or zh")
	path, err := parseArguments(flags, args)
	if err != nil {
		return err
	}
	if !api.Language(*language).Valid() {
		return fmt.Errorf("--language is %q, and must be en or zh", *language)
	}
	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()

	// The workbook holds phone numbers, and an existing file may be one that the administrator has filled in.
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return err
	}
	if err := errors.Join(importer.Export(ctx, pool, file, api.Language(*language)), file.Close()); err != nil {
		return errors.Join(err, os.Remove(path))
	}
	return nil
}
