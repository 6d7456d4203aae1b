package importer

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"
)

type firstPassword struct{ username, password, hash string }

// generateFirstPasswords returns a password such as "k3vq-x7md-2wfa" for each new user.
func generateFirstPasswords(users *table) (passwords []firstPassword, err error) {
	for _, r := range users.rows {
		if !r.isNew() {
			continue
		}
		text := strings.ToLower(rand.Text())
		password := text[:4] + "-" + text[4:8] + "-" + text[8:12]
		// 60 random bits need no slow hash, and the default cost would take minutes for a province's users.
		hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.MinCost)
		if err != nil {
			return nil, fmt.Errorf("hash first password: %w", err)
		}
		passwords = append(passwords, firstPassword{r.get("username"), password, string(hash)})
	}
	return passwords, nil
}

func copyPasswordHashes(ctx context.Context, tx pgx.Tx, passwords []firstPassword) error {
	records := make([][]string, len(passwords))
	for index, p := range passwords {
		records[index] = []string{p.username, p.hash}
	}
	return createTemporaryTable(ctx, tx, "first_passwords", []string{"username", "password_hash"}, records)
}

// commitWithPasswords writes the file first, so that no user is stored whose password is lost.
func commitWithPasswords(ctx context.Context, tx pgx.Tx, passwords []firstPassword, path string) error {
	if len(passwords) > 0 {
		if err := writePasswords(passwords, path); err != nil {
			return fmt.Errorf("nothing was imported: write first passwords: %w", err)
		}
	}
	return tx.Commit(ctx)
}

// writePasswords refuses an existing file, which may hold the only copy of earlier passwords.
func writePasswords(passwords []firstPassword, path string) error {
	var text strings.Builder
	text.WriteString("username,first_password\n")
	for _, p := range passwords {
		fmt.Fprintf(&text, "%s,%s\n", p.username, p.password)
	}
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return err
	}
	_, err = file.WriteString(text.String())
	return errors.Join(err, file.Sync(), file.Close())
}
