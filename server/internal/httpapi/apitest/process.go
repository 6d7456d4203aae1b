package apitest

import (
	"net/url"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/database/databasetest"
)

// applicationName tells the connections of a Process from those of the test.
const applicationName = "clearherd"

var listeningLine = regexp.MustCompile(`msg=listening address=\S*:(\d+)\n`)

// Deployment is the built server command, with the database and photo directory that its processes share.
type Deployment struct {
	DatabaseURL *url.URL
	Pool        *pgxpool.Pool

	// Environment has further variables for the processes, each as NAME=value.
	Environment []string

	binaryPath     string
	photoDirectory string
}

// Process is a Server in a process of its own. It uses the real time, so its Clock only stamps requests.
type Process struct {
	*Server
	Command *exec.Cmd

	deployment Deployment
	port       string
	logPath    string
}

// NewDeployment builds the server, and gives it a database with the organisation in organisation.sql.
func NewDeployment(t testing.TB) Deployment {
	t.Helper()
	deployment := NewDeploymentOn(t, databasetest.Create(t))
	_, err := deployment.Pool.Exec(t.Context(), organisationSQL)
	require.NoError(t, err)
	return deployment
}

// NewDeploymentOn builds the server for the database at databaseURL.
func NewDeploymentOn(t testing.TB, databaseURL *url.URL) Deployment {
	t.Helper()
	binaryPath := filepath.Join(t.TempDir(), "clearherd")
	output, err := exec.CommandContext(t.Context(), "go", "build", "-o", binaryPath, "clearherd/server/cmd/clearherd").CombinedOutput()
	require.NoError(t, err, "%s", output)
	return Deployment{DatabaseURL: databaseURL, Pool: databasetest.Open(t, databaseURL), binaryPath: binaryPath, photoDirectory: t.TempDir()}
}

// StartProcess starts an instance on a free loopback port, and kills it when the test ends.
func (d Deployment) StartProcess(t testing.TB) *Process {
	t.Helper()
	process := &Process{deployment: d, port: "0"}
	process.start(t)
	server := Server{Clock: &Clock{now: time.Now()}, Pool: d.Pool, url: "http://127.0.0.1:" + process.port}
	process.Server = server.bindTest(t)
	t.Cleanup(process.kill)
	return process
}

// RunCommand runs the server's command with args and only DATABASE_URL, and returns its output.
func (d Deployment) RunCommand(t testing.TB, args ...string) (output string, err error) {
	command := exec.CommandContext(t.Context(), d.binaryPath, args...)
	command.Env = append(os.Environ(), "DATABASE_URL="+d.DatabaseURL.String())
	outputBytes, err := command.CombinedOutput()
	return string(outputBytes), err
}

// KillAndRestart ends the process with SIGKILL, and starts another on the same port.
func (p *Process) KillAndRestart() {
	p.t.Helper()
	p.kill()
	p.start(p.t)
}

// CutDatabaseConnections has PostgreSQL end every connection of the deployment's processes.
func (p *Process) CutDatabaseConnections() {
	p.t.Helper()
	p.ExecSQL(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = $1`, applicationName)
}

// ReadLog returns what the process has written to standard error.
func (p *Process) ReadLog(t testing.TB) string {
	t.Helper()
	log, err := os.ReadFile(p.logPath)
	require.NoError(t, err)
	return string(log)
}

func (p *Process) start(t testing.TB) {
	t.Helper()
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	defer logFile.Close()
	p.logPath = logFile.Name()

	p.Command = exec.Command(p.deployment.binaryPath)
	p.Command.Stderr = logFile
	p.Command.Env = append(os.Environ(),
		"DATABASE_URL="+p.deployment.DatabaseURL.String(), "PHOTO_DIRECTORY="+p.deployment.photoDirectory,
		"TOKEN_SIGNING_KEY="+tokenSigningKey, "HOST=127.0.0.1", "PORT="+p.port, "PGAPPNAME="+applicationName)
	p.Command.Env = append(p.Command.Env, p.deployment.Environment...)
	require.NoError(t, p.Command.Start())

	waitUntil(t, "the server logs its address", func() bool {
		log := p.ReadLog(t)
		require.NotContains(t, log, "server stopped")
		match := listeningLine.FindStringSubmatch(log)
		if match != nil {
			p.port = match[1]
		}
		return match != nil
	})
}

func (p *Process) kill() {
	// Kill fails if the process has ended, and Wait reports the signal.
	_ = p.Command.Process.Kill()
	_ = p.Command.Wait()
}
